import { capitalize, maxBy } from 'es-toolkit';
import { ALONG_BAR_CM, ringRound } from './barbell';
import { faceOf, trunkRings, wristOf } from './body';
import { LOADS } from './builds';
import { projectionOf, type Camera, type Pixel } from './camera';
import type { DrawnPull } from './deadlift';
import { sceneAt, secondsOf } from './script';
import { planSet, type DrawingOptions } from './set';
import type { Skeleton } from './skeleton';
import { onMidline, onOtherSide, type Place } from './space';

type PairedJoint = 'eye' | 'ear' | 'shoulder' | 'elbow' | 'wrist' | 'hip' | 'knee' | 'ankle';
/** MoveNet's 17. */
export type JointName = 'nose' | `${'left' | 'right'}${Capitalize<PairedJoint>}`;

/** What flawless models would see at one moment, in pixels. */
export interface ProjectedMoment {
  joints: Record<JointName, Pixel>;
  /** The silhouette's edge, at every tenth of the way from the hips to the shoulders. */
  back: Pixel[];
  /** The near plate's outer face: half its height, and half its width. Null for a stick. */
  plate: (Pixel & { halfHeight: number; halfWidth: number }) | null;
}

export interface ProjectedSet {
  size: Camera['size'];
  seconds: number;
  /** Missed attempts included. */
  pulls: DrawnPull[];
  at: (seconds: number) => ProjectedMoment;
}

type ToPixel = (place: Place) => Pixel;

function jointsOf(body: Skeleton, toPixel: ToPixel): Record<JointName, Pixel> {
  const { nose, eye, ear } = faceOf(body);
  const { shoulder, elbow, hip, knee, ankle } = body;
  const paired = { eye, ear, shoulder, elbow, wrist: wristOf(body), hip, knee, ankle };
  const sides = Object.entries(paired).flatMap(([name, place]) => [
    [`left${capitalize(name)}`, toPixel(onOtherSide(place))],
    [`right${capitalize(name)}`, toPixel(place)],
  ]);
  return Object.fromEntries([['nose', toPixel(nose)], ...sides]) as Record<JointName, Pixel>;
}

function backOf(body: Skeleton, toPixel: ToPixel, side: number): Pixel[] {
  const hip = toPixel(onMidline(body.hip));
  const shoulder = toPixel(onMidline(body.shoulder));
  const behind = ({ x, y }: Pixel): number =>
    side * (x * (shoulder.y - hip.y) + y * (hip.x - shoulder.x));
  return trunkRings(body).map((ring) => maxBy(ring.map(toPixel), behind) ?? hip);
}

function plateOf(centre: Place, radiusCm: number, toPixel: ToPixel): ProjectedMoment['plate'] {
  const rim = ringRound(centre, centre.z, radiusCm).map(toPixel);
  const halfSpan = (values: number[]): number => (Math.max(...values) - Math.min(...values)) / 2;
  return {
    ...toPixel(centre),
    halfHeight: halfSpan(rim.map(({ y }) => y)),
    halfWidth: halfSpan(rim.map(({ x }) => x)),
  };
}

/** The set that `drawLifterVideo` would film with these options, with no picture drawn. */
export function projectSet(options: DrawingOptions): ProjectedSet {
  const { camera, load, moves, pulls } = planSet(options);
  const side = camera.facing === 'right' ? 1 : -1;
  const { plateRadiusCm } = LOADS[load];
  const project = projectionOf(camera);
  const toPixel: ToPixel = (place) => {
    const { x, y } = project(place);
    return { x, y };
  };

  function at(seconds: number): ProjectedMoment {
    const { body, bar } = sceneAt(moves, seconds);
    if (!body) throw new Error('An empty scene has no lifter to project.');
    const nearFace = { ...bar, z: side * ALONG_BAR_CM.outerFace };
    return {
      joints: jointsOf(body, toPixel),
      back: backOf(body, toPixel, side),
      plate: plateRadiusCm === null ? null : plateOf(nearFace, plateRadiusCm, toPixel),
    };
  }
  return { size: camera.size, seconds: secondsOf(moves), pulls, at };
}
