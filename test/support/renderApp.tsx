import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '@/app/App';
import { syncAlerts } from '@/stores/alerts/sync';
import { yieldToUi } from '@/stores/yieldToUi';
import { beginSession } from '@/stores/session';
import { createPhone } from './phone';

export async function settle() {
  await act(() => yieldToUi().then(() => syncAlerts()));
  // A list that has just appeared finishes on the next frame.
  await act(() => new Promise(requestAnimationFrame));
}

export async function renderApp(options = {}) {
  const phone = await createPhone(options);
  beginSession(phone);
  render(<App />);
  await settle();
  return phone;
}

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }, { timeout: 10_000 }));
  await settle();
}

export function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
