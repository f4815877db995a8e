import type { ScreenLock } from '@/ports/screenLock';

export const screenLock: ScreenLock = { isAvailable: async () => true };
