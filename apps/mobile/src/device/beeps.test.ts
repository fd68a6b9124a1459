import { native, nativeAudioPlayer as player } from '../../test/stand-ins/native-code';

import { waitFor } from '@testing-library/react-native';

import { beep } from './beeps';

async function hear(name) {
  beep(name);
  await waitFor(() => expect(player.play).toHaveBeenCalled());
}

test("a beep mixes with the lifter's music, and sounds with the ringer off", async () => {
  await hear('tick');

  expect(native.ExpoAudio.setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
});

test('a sound is rewound first, since a finished player stays at its end', async () => {
  await hear('start');

  expect(player.seekTo).toHaveBeenCalledWith(0);
});

test('a beep that the system refuses does not silence the next', async () => {
  native.ExpoAudio.setAudioModeAsync.mockRejectedValueOnce(
    new Error('A call has the audio session.'),
  );
  beep('tick');

  await hear('tick');

  expect(player.play).toHaveBeenCalledTimes(1);
});
