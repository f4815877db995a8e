import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

interface OpenSheet {
  id: number;
  content: ReactNode;
  dismiss(): void;
}

export const useOpenSheets = create<{ sheets: OpenSheet[] }>(() => ({ sheets: [] }));

let lastId = 0;

/** Shows a `Sheet` above the app. Gives what it closes with, or undefined when it is dismissed. */
export function openSheet<Result>(
  render: (close: (result?: Result) => void) => ReactNode,
): Promise<Result | undefined> {
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const id = ++lastId;
    function close(result?: Result): void {
      useOpenSheets.setState(({ sheets }) => ({
        sheets: sheets.filter((sheet) => sheet.id !== id),
      }));
      resolve(result);
    }
    const sheet = { id, content: render(close), dismiss: () => close() };
    useOpenSheets.setState(({ sheets }) => ({ sheets: [...sheets, sheet] }));
  });
}

export function dismissAllSheets(): void {
  for (const sheet of useOpenSheets.getState().sheets) sheet.dismiss();
}
