import type { ScreenLock } from '@/ports/screenLock';

export class MemoryLock implements ScreenLock {
  available = true;
  hiddenInAppSwitcher = false;
  prompts: string[] = [];
  /** Runs while the prompt is up, and gives its result. */
  answer: () => boolean | Promise<boolean> = () => true;
  private cancelPrompt?: (result: boolean) => void;

  async isAvailable() {
    return this.available;
  }

  async authenticate(reason: string) {
    this.prompts.push(reason);
    this.cancelPrompt?.(false);
    const cancelled = new Promise<boolean>((resolve) => (this.cancelPrompt = resolve));
    return this.available && Promise.race([this.answer(), cancelled]);
  }

  async hideInAppSwitcher(hidden: boolean) {
    this.hiddenInAppSwitcher = hidden;
  }
}
