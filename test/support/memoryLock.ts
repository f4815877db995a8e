import type { ScreenLock } from '@/ports/screenLock';

export class MemoryLock implements ScreenLock {
  available = true;
  hiddenInAppSwitcher = false;
  prompts: string[] = [];
  /** Runs while the prompt is up, and gives its result. */
  answer: () => boolean | Promise<boolean> = () => true;

  async isAvailable() {
    return this.available;
  }

  async authenticate(reason: string) {
    this.prompts.push(reason);
    return this.available && this.answer();
  }

  async hideInAppSwitcher(hidden: boolean) {
    this.hiddenInAppSwitcher = hidden;
  }
}
