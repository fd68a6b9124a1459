// Makes the camera's sounds: `npm run beeps`.
import { execa } from 'execa';

/** High enough to carry from a phone's speaker across a gym. The end falls, so it reads as "over". */
const BEEPS = {
  tick: { hertz: '1320', seconds: 0.12 },
  start: { hertz: '1760', seconds: 0.6 },
  end: { hertz: 'if(lt(t,0.25),1320,880)', seconds: 0.6 },
};

/** Without a fade at each end, a tone clicks. */
const FADE_SECONDS = 0.01;

for (const [name, { hertz, seconds }] of Object.entries(BEEPS)) {
  const tone = `aevalsrc='0.9*sin(2*PI*${hertz}*t)':sample_rate=22050:duration=${seconds}`;
  const fades = `afade=in:d=${FADE_SECONDS},afade=out:st=${seconds - FADE_SECONDS}:d=${FADE_SECONDS}`;
  await execa('ffmpeg', [
    ...['-y', '-f', 'lavfi', '-i', tone, '-af', fades, '-bitexact'],
    `apps/mobile/assets/beep-${name}.wav`,
  ]);
}
