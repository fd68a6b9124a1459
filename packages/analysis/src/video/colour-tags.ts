import type { Listing, Stream } from './listing';

/**
 * Some encoders tag ordinary colours with a reserved or exotic value, which newer ffmpeg refuses to
 * filter. Such a video is read as BT.709. Both lists are empty for a video whose tags are sound.
 */
export interface ColourRepair {
  inputOptions: string[];
  /** These go first in the chain. */
  filters: string[];
}

const USUAL_MATRICES = ['unknown', 'bt709', 'bt470bg', 'smpte170m', 'smpte240m', 'bt2020nc'];

/** For each codec, the bitstream filter that writes BT.709 over the matrix's tag. */
const RETAG_MATRIX: Record<string, string> = {
  h264: 'h264_metadata=matrix_coefficients=1',
  hevc: 'hevc_metadata=matrix_coefficients=1',
  av1: 'av1_metadata=matrix_coefficients=1',
  vp9: 'vp9_metadata=color_space=bt709',
};

/** ffmpeg 7's. It checks the matrix before any filter runs, and is the first that can retag an input. */
const STRICT_LIBAVFILTER = 10;

export const TAG_AS_BT709 = 'setparams=colorspace=bt709:color_primaries=bt709:color_trc=bt709';

export function colourRepairOf(
  stream: Stream,
  libraries: Listing['library_versions'],
): ColourRepair {
  const hasOddMatrix =
    /^yuvj?4/.test(stream.pix_fmt) && !USUAL_MATRICES.includes(stream.color_space);
  const hasOddTag = [stream.color_primaries, stream.color_transfer].includes('reserved');
  const isStrict = libraries.some(
    ({ name, major }) => name === 'libavfilter' && major >= STRICT_LIBAVFILTER,
  );
  const retag = RETAG_MATRIX[stream.codec_name];
  return {
    inputOptions: hasOddMatrix && isStrict && retag ? ['-bsf:V:0', retag] : [],
    filters: hasOddMatrix || hasOddTag ? [TAG_AS_BT709] : [],
  };
}
