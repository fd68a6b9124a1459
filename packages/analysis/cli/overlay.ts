import {
  TRACK_JOINTS,
  TRACK_SCALE,
  type Track,
  type TrackFrame,
  type TrackPoint,
} from '@chalkline/shared';
import type { Size } from '../src/geometry';
import { during, nearestTo } from '../src/series';

const LIMB_CHAIN = ['Wrist', 'Elbow', 'Shoulder', 'Hip', 'Knee', 'Ankle'] as const;

/** Nothing is interpolated, so that what shows is what was seen. A sighting lingers this long. */
const LINGER_SECONDS = 0.2;

/** The plate is seen in every frame of a pull, so a longer gap lies between two pulls. */
const NEW_PULL_SECONDS = 0.3;

/** One moment of a track as a transparent SVG picture. */
export function overlayAt(track: Track, seconds: number, { width, height }: Size): string {
  function line(points: TrackPoint[], colour: string): string {
    const path = points.map(
      ([x, y]) => `${(x * width) / TRACK_SCALE},${(y * height) / TRACK_SCALE}`,
    );
    return `<polyline points="${path.join(' ')}" stroke="${colour}"/>`;
  }

  const recent = during(track.frames, seconds - LINGER_SECONDS, seconds + LINGER_SECONDS);
  const [posed] = nearestTo(
    recent.filter((frame) => frame.joints.some(Boolean)),
    seconds,
    1,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
      fill="none" stroke-width="3" stroke-linecap="round" stroke-linejoin="round">
    ${(posed ? bonesOf(posed) : []).map((bone) => line(bone, 'lime')).join('')}
    ${line(posed?.backLine ?? [], 'magenta')}
    ${line(barPathUpTo(track, seconds), 'yellow')}
  </svg>`;
}

function bonesOf({ joints }: TrackFrame): TrackPoint[][] {
  return (['left', 'right'] as const).flatMap((side) => {
    const chain = LIMB_CHAIN.map((name) => joints[TRACK_JOINTS.indexOf(`${side}${name}`)]);
    return chain.flatMap((from, index) => {
      const to = chain[index + 1];
      return from && to ? [[from, to]] : [];
    });
  });
}

function barPathUpTo(track: Track, seconds: number): TrackPoint[] {
  const path: TrackPoint[] = [];
  let later = seconds;
  for (const frame of during(track.frames, 0, seconds).reverse()) {
    if (later - frame.seconds > NEW_PULL_SECONDS) break;
    if (!frame.bar) continue;
    path.push(frame.bar);
    later = frame.seconds;
  }
  return path;
}
