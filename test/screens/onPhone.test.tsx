// What the browser preview cannot show: the keyboard, fingers and the native stack.
import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { Animated, DeviceEventEmitter, Platform, StyleSheet, TextInput } from 'react-native';
import { AboveKeyboard } from '@/components/ui/AboveKeyboard';
import { showToast } from '@/components/ui/Toasts';
import { useInputAboveKeyboard } from '@/components/ui/useInputAboveKeyboard';
import { followAppState } from '@/stores/lock';
import { aReminder, recordsWith } from '../support/builders';
import { aChecklist } from '../support/notesAndDocuments';
import { press, renderApp, settle, type } from '../support/renderApp';

const KEYBOARD = { endCoordinates: { screenY: 544, height: 300 } };

test.each([
  ['below the area is scrolled up', { top: 500, bottom: 550 }, true, [[{ y: 188 }]]],
  ['taller than the area keeps its top', { top: 200, bottom: 900 }, true, [[{ y: 130 }]]],
  ['in view stays where it is', { top: 200, bottom: 250 }, true, []],
  ['elsewhere scrolls nothing', { top: 500, bottom: 550 }, false, []],
])('when the keyboard opens, an input %s', (_, box, inside, scrolls) => {
  const area = {
    scrollTop: 30,
    contains: () => inside,
    getBoundingClientRect: () => ({ top: 100, bottom: 400 }),
  };
  const scroller = { current: { getNativeScrollRef: () => area, scrollTo: jest.fn() } };
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValueOnce({ getBoundingClientRect: () => box });
  renderHook(() => useInputAboveKeyboard(scroller));
  DeviceEventEmitter.emit('keyboardDidShow', KEYBOARD);
  DeviceEventEmitter.emit('keyboardDidHide', {});
  expect(scroller.current.scrollTo.mock.calls).toEqual(scrolls);
});

test('Save lies above a keyboard that was up before its form opened', async () => {
  await renderApp();
  act(() => DeviceEventEmitter.emit('keyboardDidShow', KEYBOARD));
  await press('Quick Entry');
  let frame = screen.getByRole('button', { name: 'Save' });
  while (frame.parent.type !== AboveKeyboard) frame = frame.parent;
  fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
  const lift = () => StyleSheet.flatten(frame.props.style).paddingBottom;
  expect(lift()).toBe(300);

  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(lift()).toBe(0);
});

test('a toast rises above the keyboard with the dock, and never shows on the lock', async () => {
  const phone = await renderApp({ records: recordsWith({ device: { appLock: true } }) });
  act(() => showToast({ text: 'Tablets deleted', undo: jest.fn() }));
  await press('Quick Entry');
  const frameOf = (node) => (node.type === AboveKeyboard ? node : frameOf(node.parent));
  const [undo, save] = ['Undo', 'Save'].map((name) => screen.getByRole('button', { name }));
  expect(frameOf(undo) === frameOf(save)).toBe(true);

  phone.screenLock.answer = () => false;
  act(() => followAppState('background'));
  expect(screen.queryByText('Tablets deleted')).toBeNull();
});

test('Undo keeps a press when the finger slips', async () => {
  await renderApp();
  jest.spyOn(Animated, 'spring').mockReturnValue({ start: jest.fn() });
  act(() => showToast({ text: 'Item removed', undo: jest.fn() }));
  const { props } = screen.getByRole('button', { name: 'Undo' });
  expect(props.onResponderTerminationRequest()).toBe(false);
});

test('an alert goes back to its screen when that is open under another', async () => {
  const reminders = [
    aReminder({ title: 'Tablets', at: '2027-01-08T14:00' }),
    aReminder({ title: 'Drops', at: '2027-01-08T14:05' }),
  ];
  const phone = await renderApp({ records: recordsWith({ reminders }) });
  await act(() => phone.advanceTo('2027-01-08T14:10'));
  const [tablets, drops] = phone.scheduler.fired;
  const headings = (name) =>
    screen.queryAllByRole('heading', { name, includeHiddenElements: true });
  for (const alert of [tablets, drops]) await act(() => phone.scheduler.press('open', alert));
  expect(headings('Drops')).toHaveLength(1);

  await act(() => phone.scheduler.press('open', tablets));
  await settle();
  expect(headings('Tablets')).toHaveLength(1);
  expect(headings('Drops')).toHaveLength(0);
});

test('deleting an item’s last letter keeps the item, and one more Backspace removes it', async () => {
  const notes = [aChecklist(['Milk', 'E'], { title: 'Market' })];
  await renderApp({ records: recordsWith({ notes }) });
  await press('More', 'tab');
  await press(/^Notes/);
  await press(/^Market/);
  const clock = jest.spyOn(performance, 'now').mockReturnValue(0);
  const backspace = () =>
    fireEvent(screen.getByDisplayValue(/^E?$/), 'keyPress', {
      nativeEvent: { key: 'Backspace' },
      preventDefault() {},
    });
  // Android reports the key after its change while a word is being composed.
  if (Platform.OS === 'ios') backspace();
  type('Item 2', '');
  if (Platform.OS === 'android') backspace();
  expect(screen.getAllByPlaceholderText('List item')).toHaveLength(2);

  clock.mockReturnValue(500);
  backspace();
  expect(screen.getAllByPlaceholderText('List item')).toHaveLength(1);
  clock.mockRestore();
});
