import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { soundPlayer } from '@/device/soundPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('@/assets/sounds/bell.wav', () => 'bell');
jest.mock('@/assets/sounds/harp.wav', () => 'harp');

test('a second preview replaces the first without closing the audio session', async () => {
  const calls = [];
  createAudioPlayer.mockImplementation((first) => {
    calls.push(`create ${first}`);
    return {
      play: () => calls.push('play'),
      pause: () => calls.push('pause'),
      replace: (next) => calls.push(`replace ${next}`),
    };
  });
  await soundPlayer.play('bell');
  await soundPlayer.play('harp');
  expect(calls).toEqual(['create bell', 'play', 'pause', 'replace harp', 'play']);
  expect(createAudioPlayer).toHaveBeenCalledWith('bell', { keepAudioSessionActive: true });
  // A session that stays open must not keep the user's music quiet.
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
});
