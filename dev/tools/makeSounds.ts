import { writeFileSync } from 'node:fs';
import type { SoundId } from '@/constants/sounds';

const SAMPLE_RATE = 22_050;
const PEAK = 0.85 * 32_767;

interface Voice {
  /** Each overtone's frequency ratio, loudness, and how fast it dies away. */
  partials: [ratio: number, level: number, decay: number][];
  attack: number;
  /** How far the pitch rises as a note sounds. */
  glide?: number;
  /** Each note's start in seconds, and its semitones above concert A. */
  notes: [start: number, semitones: number][];
  seconds: number;
}

const VOICES: Record<SoundId, Voice> = {
  chime: {
    partials: [
      [1, 1, 2.6],
      [2, 0.22, 4],
      [4.1, 0.08, 7],
    ],
    attack: 0.004,
    notes: [
      [0, 10],
      [0.22, 14],
      [0.44, 17],
      [0.9, 22],
    ],
    seconds: 2.8,
  },
  marimba: {
    partials: [
      [1, 1, 8],
      [3.93, 0.35, 24],
      [9.2, 0.08, 50],
    ],
    attack: 0.002,
    notes: [
      [0, 3],
      [0.16, 7],
      [0.32, 10],
      [0.48, 7],
      [0.96, 3],
      [1.12, 7],
      [1.28, 10],
      [1.44, 15],
    ],
    seconds: 2.3,
  },
  bell: {
    partials: [
      [0.5, 0.35, 1.1],
      [1, 1, 1.5],
      [1.004, 0.4, 1.5],
      [2, 0.45, 2.2],
      [2.76, 0.25, 3.4],
      [5.4, 0.1, 6],
    ],
    attack: 0.003,
    notes: [
      [0, 7],
      [0.9, 3],
    ],
    seconds: 3.6,
  },
  harp: {
    partials: [
      [1, 1, 2.8],
      [2, 0.5, 4.5],
      [3, 0.25, 7],
      [4, 0.12, 10],
    ],
    attack: 0.006,
    notes: [
      [0, -7],
      [0.09, -3],
      [0.18, 0],
      [0.27, 5],
      [0.36, 7],
      [0.45, 9],
      [0.54, 12],
      [0.7, 17],
    ],
    seconds: 2.6,
  },
  pulse: {
    partials: [
      [1, 1, 13],
      [3, 0.2, 15],
      [5, 0.06, 18],
    ],
    attack: 0.025,
    notes: [
      [0, 12],
      [0.2, 12],
      [0.8, 12],
      [1, 12],
      [1.6, 12],
      [1.8, 12],
    ],
    seconds: 2.4,
  },
  droplet: {
    partials: [
      [1, 1, 14],
      [2, 0.1, 22],
    ],
    attack: 0.004,
    glide: 5,
    notes: [
      [0, 5],
      [0.34, 10],
      [0.56, 2],
      [1.2, 5],
      [1.5, 14],
    ],
    seconds: 2.1,
  },
};

function sampleAt({ partials, attack, glide = 0, notes, seconds }: Voice, time: number): number {
  let sum = 0;
  for (const [start, semitones] of notes.filter(([start]) => start <= time)) {
    const age = time - start;
    const phase = 2 * Math.PI * 440 * 2 ** (semitones / 12) * age * (1 + (glide * age) / 2);
    for (const [ratio, level, decay] of partials) {
      sum += level * Math.min(1, age / attack) * Math.exp(-decay * age) * Math.sin(phase * ratio);
    }
  }
  return sum * Math.min(1, (seconds - time) / 0.3);
}

/** Mono 16-bit PCM, which both systems accept as an alert sound. */
function toWav(samples: number[]): Buffer {
  const loudest = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  const data = Int16Array.from(samples, (sample) => (sample / loudest) * PEAK);
  const words = (...values: number[]): Buffer => Buffer.from(Uint32Array.from(values).buffer);
  const [pcmMono, sixteenBit] = [0x0001_0001, 0x0010_0002];
  return Buffer.concat([
    Buffer.from('RIFF'),
    words(36 + data.byteLength),
    Buffer.from('WAVEfmt '),
    words(16, pcmMono, SAMPLE_RATE, SAMPLE_RATE * 2, sixteenBit),
    Buffer.from('data'),
    words(data.byteLength),
    Buffer.from(data.buffer),
  ]);
}

for (const [name, voice] of Object.entries(VOICES)) {
  const samples = Array.from({ length: voice.seconds * SAMPLE_RATE }, (_, i) =>
    sampleAt(voice, i / SAMPLE_RATE),
  );
  writeFileSync(`assets/sounds/${name}.wav`, toWav(samples));
}
