import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform, Text } from 'react-native';
import { AppLock } from '@/app/lock/AppLock';
import { yieldToUi } from '@/stores/yieldToUi';
import { recordsWith } from '../support/builders';
import { launchPhone } from '../support/phone';

test('the lock keeps screen readers and the back button from the app', async () => {
  const backHandlers = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
    backHandlers.add(handler);
    return { remove: () => backHandlers.delete(handler) };
  });
  const backIsTaken = () => [...backHandlers].some((handler) => handler());
  const phone = await launchPhone({ records: recordsWith({ device: { appLock: true } }) });
  phone.screenLock.answer = () => false;
  render(
    <AppLock>
      <Text>Sertraline</Text>
    </AppLock>,
  );
  await act(yieldToUi);
  expect(screen.queryByText('Sertraline')).toBeNull();
  expect(backIsTaken()).toBe(Platform.OS === 'android');

  phone.screenLock.answer = () => true;
  fireEvent.press(screen.getByRole('button', { name: 'Unlock' }));
  await act(yieldToUi);
  expect(screen.getByText('Sertraline')).toBeVisible();
  expect(backIsTaken()).toBe(false);
});
