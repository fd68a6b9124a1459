import type { RepFeedback } from '../report';
import { TRACK_SCALE, type Track, type TrackPoint } from '../track';
import { clamp } from 'es-toolkit';

import { repAt } from './rep-times';

/** Where the whole picture lies on the stage. It may overhang the stage. */
export interface PictureBox {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface StageSize {
  width: number;
  height: number;
}

/** x and y, from the stage's top left. */
export type StagePoint = [number, number];

/** Along one side of the picture, in picture heights. */
interface Extent {
  from: number;
  to: number;
}

/** Room for the head, feet and plates, as shares of the height from ankles to shoulders. */
const MARGIN = { above: 0.3, below: 0.2, beside: 0.25 };

/** A 720p picture turns to mush when less than this share of its short side fills the stage. */
const TIGHTEST_CROP = 0.6;

/** Places the picture so that the lifter fills the stage, however the phone was held. */
export function frameLifter(
  { aspectRatio, frames }: Track,
  reps: RepFeedback[],
  stage: StageSize,
): PictureBox {
  // Outside the reps, the lifter walks right up to the phone.
  const lifting = frames.filter(({ seconds }) => repAt(reps, seconds));
  const points = lifting.flatMap(({ joints, bar }) => [...joints, bar]).filter((p) => p !== null);
  const { across, down } = extentsOf(points, aspectRatio);
  const tightest = TIGHTEST_CROP * Math.min(aspectRatio, 1);
  const height = Math.min(
    stage.width /
      Math.max(across.to - across.from, tightest * Math.min(stage.width / stage.height, 1)),
    stage.height / Math.max(down.to - down.from, tightest),
  );
  const width = height * aspectRatio;
  return {
    left: offsetToCentre(middleOf(across) * height, width, stage.width),
    top: offsetToCentre(middleOf(down) * height, height, stage.height),
    width,
    height,
  };
}

export function toStage([x, y]: TrackPoint, picture: PictureBox): StagePoint {
  return [
    picture.left + (x / TRACK_SCALE) * picture.width,
    picture.top + (y / TRACK_SCALE) * picture.height,
  ];
}

/** The part of the picture that must stay in sight: all of it, where nobody was seen. */
function extentsOf(points: TrackPoint[], aspectRatio: number): { across: Extent; down: Extent } {
  if (points.length === 0)
    return { across: { from: 0, to: aspectRatio }, down: { from: 0, to: 1 } };

  const xs = points.map(([x]) => (x / TRACK_SCALE) * aspectRatio);
  const ys = points.map(([, y]) => y / TRACK_SCALE);
  const tall = Math.max(...ys) - Math.min(...ys);
  return {
    across: {
      from: Math.max(Math.min(...xs) - tall * MARGIN.beside, 0),
      to: Math.min(Math.max(...xs) + tall * MARGIN.beside, aspectRatio),
    },
    down: {
      from: Math.max(Math.min(...ys) - tall * MARGIN.above, 0),
      to: Math.min(Math.max(...ys) + tall * MARGIN.below, 1),
    },
  };
}

function middleOf({ from, to }: Extent): number {
  return (from + to) / 2;
}

/** Brings `middle` as near the stage's centre as it can go without uncovering the stage. */
function offsetToCentre(middle: number, pictureSize: number, stageSize: number): number {
  const spare = stageSize - pictureSize;
  return spare >= 0 ? spare / 2 : clamp(stageSize / 2 - middle, spare, 0);
}
