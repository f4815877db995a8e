import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '@/app/App';
import { syncAlerts } from '@/stores/alerts/sync';
import { beginSession } from '@/stores/session';
import { yieldToUi } from '@/stores/yieldToUi';
import { createPhone } from './phone';

// Long jobs pause often, and a busy machine makes each pause longer.
configure({ asyncUtilTimeout: 10_000 });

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
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

export function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
