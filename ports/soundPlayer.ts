import type { SoundId } from '@/constants/sounds';

export interface SoundPlayer {
  /** Stops whatever it was playing. */
  play(sound: SoundId): Promise<void>;
}
