import type { ScreenLock } from '@/ports/screenLock';
import { element } from '../page';

/** A card over the phone frame takes the place of the phone's passcode prompt. */
function authenticate(reason: string): Promise<boolean> {
  return new Promise((resolve) => {
    const card = Object.assign(document.createElement('section'), {
      role: 'alertdialog',
      ariaLabel: reason,
    });
    function answerButton(textContent: string, passed: boolean): HTMLElement {
      function onclick(): void {
        card.remove();
        resolve(passed);
      }
      return Object.assign(document.createElement('button'), { textContent, onclick });
    }
    card.append(
      Object.assign(document.createElement('div'), {
        textContent: `${reason}\nA phone asks for a face, finger or passcode here.`,
      }),
      answerButton('Refuse', false),
      answerButton('Recognise me', true),
    );
    element('alerts').prepend(card);
  });
}

export const screenLock: ScreenLock = {
  isAvailable: async () => true,
  authenticate,
  // A browser has no app switcher.
  hideInAppSwitcher: async () => undefined,
};
