export type { Cut } from './cut';
export { writeDrawnClip } from './drawn-clip';
export { writePlainClip } from './plain-clip';
