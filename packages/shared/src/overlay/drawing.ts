import type { Finding, RepFeedback } from '../report';
import { barPathAt, type BarStretch, type Pace } from './bar-path';
import { faultsOf } from './findings';
import type { StagePoint } from './framing';
import { pointsAt, trailOf, type Motion } from './motion';
import { repAt } from './rep-times';
import { BONES, type Scene } from './scene';

/** One moment of the overlay, as SVG path data for each pen. */
export interface Drawing {
  skeleton: string;
  /** The back's outline and the ring around the bar. */
  traces: string;
  /** The bar's path, by its pace. */
  slowBar: string;
  steadyBar: string;
  fastBar: string;
  /** Whatever is at fault on this rep, in place of its usual pen. */
  faults: string;
  joints: string;
  /** Straight up from where the bar left the floor. */
  plumbLine: string;
}

type Part = Finding['part'];

interface Stroke {
  part: Part;
  path: string;
}

const JOINT_RADIUS = 3.5;
const BAR_RADIUS = 7;

// Worklets are not hoisted, so each stands above those that call it.

function line(points: StagePoint[]): string {
  'worklet';
  if (points.length < 2) return '';
  return `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

function circles(centres: StagePoint[], radius: number): string {
  'worklet';
  const half = `a${radius} ${radius} 0 1 0`;
  const round = `m${-radius} 0${half} ${2 * radius} 0${half} ${-2 * radius} 0`;
  return centres.map(([x, y]) => `M${x.toFixed(1)} ${y.toFixed(1)}${round}`).join('');
}

function pathAtPace(stretches: BarStretch[], wanted: Pace): string {
  'worklet';
  return stretches.map(({ from, to, pace }) => (pace === wanted ? line([from, to]) : '')).join('');
}

function plumbLine(bar: Motion, rep: RepFeedback): string {
  'worklet';
  const pull = trailOf(bar, rep.startSeconds, rep.lockoutSeconds);
  const floor = pull[0];
  const top = pull[pull.length - 1];
  return floor && top ? line([floor, [floor[0], top[1]]]) : '';
}

/** The back's outline is traced only early in a pull, so the trunk shares its warning. */
function partsAtFault(rep: RepFeedback): Part[] {
  'worklet';
  return faultsOf(rep).flatMap(({ part }) => (part === 'back' ? [part, 'trunk'] : [part]));
}

/** A joint with no neighbour in sight is most likely a guess. */
function jointsOnBones(joints: StagePoint[][]): StagePoint[] {
  'worklet';
  const seen = BONES.filter(({ from, to }) => joints[from]?.length && joints[to]?.length);
  return joints
    .filter((_, index) => seen.some(({ from, to }) => from === index || to === index))
    .flat();
}

export function drawingAt(scene: Scene, reps: RepFeedback[], seconds: number): Drawing {
  'worklet';
  const rep = repAt(reps, seconds);
  const joints = scene.joints.map((joint) => pointsAt(joint, seconds));
  const bones = BONES.map(({ part, from, to }): Stroke => {
    return { part, path: line([from, to].flatMap((joint) => joints[joint] ?? [])) };
  });
  const traces: Stroke[] = [
    { part: 'back', path: line(pointsAt(scene.backLine, seconds)) },
    { part: 'bar', path: circles(pointsAt(scene.bar, seconds), BAR_RADIUS) },
  ];
  const barPath = rep ? barPathAt(scene.bar, rep, seconds) : [];

  const faulty = rep ? partsAtFault(rep) : [];
  const pathOf = (strokes: Stroke[], { atFault }: { atFault: boolean }): string =>
    strokes
      .filter(({ part }) => faulty.includes(part) === atFault)
      .map(({ path }) => path)
      .join('');

  return {
    skeleton: pathOf(bones, { atFault: false }),
    traces: pathOf(traces, { atFault: false }),
    slowBar: pathAtPace(barPath, 'slow'),
    steadyBar: pathAtPace(barPath, 'steady'),
    fastBar: pathAtPace(barPath, 'fast'),
    faults: pathOf(bones.concat(traces), { atFault: true }),
    joints: circles(jointsOnBones(joints), JOINT_RADIUS),
    plumbLine: rep ? plumbLine(scene.bar, rep) : '',
  };
}
