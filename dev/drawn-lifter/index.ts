export { BUILD_NAMES, type BuildName } from './builds';
export { DRAWN_FAULTS, type DrawnFault } from './faults';
export { projectSet, type ProjectedMoment, type ProjectedSet } from './project';
export type { DrawingOptions } from './set';
export { drawLifterVideo, type Drawing } from './video';
