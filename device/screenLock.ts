import { getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { ScreenLock } from '@/ports/screenLock';

export const screenLock: ScreenLock = {
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
};
