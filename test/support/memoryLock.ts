import type { ScreenLock } from '@/ports/screenLock';

export class MemoryLock implements ScreenLock {
  available = true;

  async isAvailable() {
    return this.available;
  }
}
