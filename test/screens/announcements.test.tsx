import { AccessibilityInfo } from 'react-native';
import { press, renderApp, type } from '../support/renderApp';

test('a screen reader hears each refused save, and toasts', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await renderApp();
  await press('Quick Entry');
  announce.mockClear();
  await press('Save');
  await press('Save');
  type('Title', 'Buy stamps');
  await press('Save and add');
  expect(announce.mock.calls.flat()).toEqual([
    'Enter a title.',
    'Enter a title.',
    'Buy stamps · Saved on Today',
  ]);
});
