import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import bell from '@/assets/sounds/bell.wav';
import chime from '@/assets/sounds/chime.wav';
import droplet from '@/assets/sounds/droplet.wav';
import harp from '@/assets/sounds/harp.wav';
import marimba from '@/assets/sounds/marimba.wav';
import pulse from '@/assets/sounds/pulse.wav';
import type { SoundId } from '@/constants/sounds';
import type { SoundPlayer } from '@/ports/soundPlayer';

const SOUND_FILES: Record<SoundId, number> = { chime, marimba, bell, harp, pulse, droplet };

/** After a pause, iOS would otherwise close the audio session while the next sound loads. */
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

let player: AudioPlayer | undefined;

export const soundPlayer: SoundPlayer = {
  async play(sound) {
    // The user asked to hear it, so iOS's silent switch should not mute it.
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
    player?.pause();
    if (player) player.replace(SOUND_FILES[sound]);
    else player = createAudioPlayer(SOUND_FILES[sound], PLAYER_OPTIONS);
    player.play();
  },
};
