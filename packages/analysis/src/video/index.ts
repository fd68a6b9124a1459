export { TAG_AS_BT709 } from './colour-tags';
export { safeInputArguments } from './ffmpeg';
export { isMirrored, turned } from './orientation';
export { probeVideo, type VideoInfo } from './probe';
export { UnreadableVideoError } from './unreadable';
export {
  probedInputArguments,
  scaledEvenly,
  scaleTo720p,
  uprightFrameFilters,
} from './upright-frames';
export { markOrientation, writeMp4 } from './write-mp4';
