import { mapValues, sumBy, zipObject } from 'es-toolkit';
import { Matrix, MatrixSubView, solve, WrapperMatrix2D } from 'ml-matrix';

/** What an unknown is likely to be before anything is measured. */
export interface Prior {
  mean: number;
  spread: number;
}

export type Priors<Name extends string> = Record<Name, Prior>;
export type Values<Name extends string> = Record<Name, number>;

interface FrameEstimate<Shared extends string, Own extends string> {
  own: Values<Own>;
  /** How far these unknowns are from explaining the frame, in standard deviations. */
  residuals: (shared: Values<Shared>, own: Values<Own>) => number[];
}

/** Some unknowns are shared by all frames, and each frame has some of its own. */
export interface Estimate<Shared extends string, Own extends string, Frame> {
  priors: { shared: Priors<Shared>; own: Priors<Own> };
  shared: Values<Shared>;
  frames: (Frame & FrameEstimate<Shared, Own>)[];
}

const MAX_STEPS = 30;
/** It ends once two steps together lower the cost by less than this share. One can be unlucky. */
const CONVERGED = 0.03;
const DERIVATIVE_STEP = 1e-5;

/** Far from the answer a robust loss makes each step overshoot, so a step after a large gain is cut short. */
const FAR_OFF = { gain: 0.3, stride: 0.65 };

export function deviation(value: number, { mean, spread }: Prior): number {
  return (value - mean) / spread;
}

export function meansOf<Name extends string>(priors: Priors<Name>): Values<Name> {
  return mapValues(priors, ({ mean }) => mean);
}

/**
 * Levenberg–Marquardt, arranged as in bundle adjustment: each frame's own unknowns are eliminated
 * first (the Schur complement), so the work grows only in line with the number of frames.
 */
export function leastSquares<Shared extends string, Own extends string, Frame>(
  guess: Estimate<Shared, Own, Frame>,
): Estimate<Shared, Own, Frame> {
  let best = { estimate: guess, cost: costOf(guess), gain: 1 };
  let damping = 0.01;
  for (let steps = 0; steps < MAX_STEPS; steps++) {
    const estimate = step(best.estimate, damping, best.gain > FAR_OFF.gain ? FAR_OFF.stride : 1);
    const cost = costOf(estimate);
    const gain = 1 - cost / best.cost;
    if (gain >= 0 && gain + best.gain < CONVERGED) return estimate;
    if (gain >= 0) best = { estimate, cost, gain };
    damping *= gain >= 0 ? 0.2 : 30;
  }
  return best.estimate;
}

function costOf<Shared extends string, Own extends string>({
  priors,
  shared,
  frames,
}: Estimate<Shared, Own, unknown>): number {
  const squared = (residuals: number[]): number => sumBy(residuals, (residual) => residual ** 2);
  return (
    squared(fromPriors(priors.shared, shared)) +
    sumBy(frames, ({ own }) => squared(fromPriors(priors.own, own))) +
    sumBy(frames, ({ own, residuals }) => squared(residuals(shared, own)))
  );
}

function step<Shared extends string, Own extends string, Frame>(
  { priors, shared, frames }: Estimate<Shared, Own, Frame>,
  damping: number,
  stride: number,
): Estimate<Shared, Own, Frame> {
  const sharedNudges = nudgesOf(shared);
  const sharedEquations = Matrix.zeros(sharedNudges.length + 1, sharedNudges.length + 1);

  const eliminated = frames.map((frame) => {
    const { own, residuals } = frame;
    const equations = normalEquations(residuals(shared, own), [
      ...nudgesOf(own).map((nudged) => residuals(shared, nudged)),
      ...sharedNudges.map((nudged) => residuals(nudged, own)),
    ]);
    const { solution, remainder } = eliminate(equations, priors.own, own, damping);
    sharedEquations.add(remainder);
    return { frame, solution };
  });

  const sharedStep = eliminate(sharedEquations, priors.shared, shared, damping).solution;
  const given = Matrix.columnVector([...sharedStep.getColumn(0).map((change) => -change), 1]);
  return {
    priors,
    shared: minus(shared, Matrix.mul(sharedStep, stride)),
    frames: eliminated.map(({ frame, solution }) => ({
      ...frame,
      own: minus(frame.own, Matrix.mul(solution.mmul(given), stride)),
    })),
  };
}

/** JᵀJ, with a row and a column for each unknown, bordered by Jᵀr. */
function normalEquations(residuals: number[], whenNudged: number[][]): Matrix {
  const slopes = whenNudged.map((nudged) =>
    nudged.map((after, index) => (after - (residuals[index] ?? 0)) / DERIVATIVE_STEP),
  );
  return new WrapperMatrix2D([...slopes, residuals]).mmulByTranspose();
}

/**
 * Solves for the first unknowns in terms of the columns after them. `remainder` is the equations
 * that are left for the other unknowns.
 */
function eliminate<Name extends string>(
  equations: Matrix,
  priors: Priors<Name>,
  values: Values<Name>,
  damping: number,
): { solution: Matrix; remainder: Matrix } {
  const names = namesOf(values);
  const [count, last] = [names.length, equations.rows - 1];
  names.forEach((name, row) => {
    const { spread } = priors[name];
    const pull = deviation(values[name], priors[name]) / spread;
    equations.set(row, row, (equations.get(row, row) + 1 / spread ** 2) * (1 + damping));
    equations.set(row, last, equations.get(row, last) + pull);
  });

  const first = new MatrixSubView(equations, 0, count - 1, 0, count - 1);
  const coupling = new MatrixSubView(equations, 0, count - 1, count, last);
  const others = new MatrixSubView(equations, count, last, count, last);
  const solution = solve(first, coupling);
  return { solution, remainder: coupling.transposeMultiply(solution).neg().add(others) };
}

function namesOf<Name extends string>(values: Values<Name>): Name[] {
  return Object.keys(values) as Name[];
}

function fromPriors<Name extends string>(priors: Priors<Name>, values: Values<Name>): number[] {
  return namesOf(values).map((name) => deviation(values[name], priors[name]));
}

/** One copy for each unknown, in which that one is slightly larger. */
function nudgesOf<Name extends string>(values: Values<Name>): Values<Name>[] {
  return namesOf(values).map((name) => ({ ...values, [name]: values[name] + DERIVATIVE_STEP }));
}

function minus<Name extends string>(values: Values<Name>, amounts: Matrix): Values<Name> {
  const names = namesOf(values);
  return zipObject(
    names,
    names.map((name, row) => values[name] - amounts.get(row, 0)),
  );
}
