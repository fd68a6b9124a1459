// HDR to ordinary colour. Without it the picture is grey and washed out. Many builds of ffmpeg lack
// zscale, the usual tool, so the curves of ITU-R BT.2100 are written out for filters that all have.
import { TAG_AS_BT709 } from '@chalkline/analysis/video';

/** A curve for `lutrgb`: takes an expression, and gives one. */
type Curve = (input: string) => string;

/** A white wall is 203 nits in HDR, and highlights reach about five times that. */
const WHITE_NITS = 203;

const hlgToNits: Curve = (signal) => {
  const low = `pow(${signal},2)/3`;
  const high = `(exp((${signal}-0.55991073)/0.17883277)+0.28466892)/12`;
  return `1000*pow(if(lte(${signal},0.5),${low},${high}),1.2)`;
};

const pqToNits: Curve = (signal) => {
  const root = `pow(${signal},1/78.84375)`;
  return `10000*pow(max(${root}-0.8359375,0)/(18.8515625-18.6875*${root}),1/0.1593017578125)`;
};

const TO_NITS = { hlg: hlgToNits, pq: pqToNits };

/** Light up to half of white is kept, and all that is brighter is eased into the other half. */
const softenHighlights: Curve = (light) => `if(lte(${light},0.5),${light},1-0.25/${light})`;

function onEachChannel(curve: Curve): string {
  const expression = `'maxval*${curve('(val/maxval)')}'`;
  return `lutrgb=r=${expression}:g=${expression}:b=${expression}`;
}

/** From BT.2020's primaries to BT.709's, in linear light (ITU-R BT.2087). */
const TO_BT709_PRIMARIES = [
  'colorchannelmixer=rr=1.6605:rg=-0.5876:rb=-0.0728',
  'gr=-0.1246:gg=1.1329:gb=-0.0083',
  'br=-0.0182:bg=-0.1006:bb=1.1187',
].join(':');

export function toneMapFilters(hdr: keyof typeof TO_NITS): string[] {
  return [
    'scale=in_color_matrix=bt2020',
    'format=gbrp16le',
    onEachChannel((signal) => softenHighlights(`(${TO_NITS[hdr](signal)}/${WHITE_NITS})`)),
    TO_BT709_PRIMARIES,
    onEachChannel((light) => `pow(${light},1/2.4)`),
    'scale=out_color_matrix=bt709:out_range=tv',
    'format=yuv420p',
    TAG_AS_BT709,
  ];
}
