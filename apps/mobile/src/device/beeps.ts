import { once } from 'es-toolkit';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import endSound from '../../assets/beep-end.wav';
import startSound from '../../assets/beep-start.wav';
import tickSound from '../../assets/beep-tick.wav';

export type BeepName = 'tick' | 'start' | 'end';

/** Sounds over the lifter's music without stopping it, and with the ringer off too. */
export type Beep = (name: BeepName) => void;

/** Otherwise iOS ends the audio session after a beep, which stops the video in Preview. */
const OPTIONS = { keepAudioSessionActive: true };

const loadPlayers = once(() => ({
  tick: createAudioPlayer(tickSound, OPTIONS),
  start: createAudioPlayer(startSound, OPTIONS),
  end: createAudioPlayer(endSound, OPTIONS),
}));

async function play(name: BeepName): Promise<void> {
  // Set each time, since the video player shares the session and sets its own mode.
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  const player = loadPlayers()[name];
  await player.seekTo(0);
  player.play();
}

/** Filming goes on without its sound, as during a phone call, so a failure is dropped. */
export const beep: Beep = (name) => void Promise.allSettled([play(name)]);
