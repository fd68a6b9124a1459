export { safeInputArguments } from './ffmpeg';
export { probeVideo, type VideoInfo } from './probe';
export { UnreadableVideoError } from './unreadable';
