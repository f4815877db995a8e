export const SOUND_IDS = ['chime', 'marimba', 'bell', 'harp', 'pulse', 'droplet'] as const;
export type SoundId = (typeof SOUND_IDS)[number];

export const DEFAULT_SOUND: SoundId = 'chime';

export const SOUND_NAMES: Record<SoundId, string> = {
  chime: 'Chime',
  marimba: 'Marimba',
  bell: 'Bell',
  harp: 'Harp',
  pulse: 'Pulse',
  droplet: 'Droplet',
};
