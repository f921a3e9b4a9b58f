import { FRAME } from '../render/frame';
import type { VideoStream } from './probe';

// Built from filters that every ffmpeg has. Some builds lack `zscale`, and iPhones film in HDR by default.

/** HDR's reference white, which becomes the white of the ad. */
const WHITE_NITS = 203;
/** Light above this share of white is eased toward white, where it would otherwise clip. */
const KNEE = 0.6;
const DISPLAY_GAMMA = 2.4;
const SIGNAL = '(val/maxval)';
const PQ_POWER = `pow(${SIGNAL},1/78.84375)`;

/** The light of a signal, by the curves of BT.2100. HLG is taken on its reference display of 1000 nits. */
const HDR_NITS: Record<string, string | undefined> = {
	smpte2084: `10000*pow(max(${PQ_POWER}-0.8359375,0)/(18.8515625-18.6875*${PQ_POWER}),1/0.1593017578125)`,
	'arib-std-b67': `1000*pow(if(lte(${SIGNAL},0.5),${SIGNAL}*${SIGNAL}/3,(exp((${SIGNAL}-0.55991073)/0.17883277)+0.28466892)/12),1.2)`,
};

/** From linear light in wider primaries to BT.709's. */
const TO_BT709: Record<string, string | undefined> = {
	bt2020: 'rr=1.6605:rg=-0.5876:rb=-0.0728:gr=-0.1246:gg=1.1329:gb=-0.0083:br=-0.0182:bg=-0.1006:bb=1.1187',
	smpte432: 'rr=1.2249:rg=-0.2249:gr=-0.0421:gg=1.0421:br=-0.0196:bg=-0.0786:bb=1.0983',
};

/** Maps each channel through an expression whose result runs from 0 to 1. */
function curve(expression: string): string {
	return `lutrgb=${['r', 'g', 'b'].map(channel => `${channel}='maxval*(${expression})'`).join(':')}`;
}

function toneMapped(nits: string): string {
	const room = 1 - KNEE;
	return `st(0,${nits}/${WHITE_NITS}-${KNEE});${KNEE}+if(lt(ld(0),0),ld(0),${room}*ld(0)/(ld(0)+${room}))`;
}

/** Filters that bring a clip to the size of the frame, in limited-range BT.709. */
export function colourFilters(stream: VideoStream): string[] {
	const nits = HDR_NITS[stream.color_transfer ?? ''];
	const mix = TO_BT709[stream.color_primaries ?? ''] ?? (nits && TO_BT709.bt2020);
	// Players take untagged HD video for BT.709, where ffmpeg would take it for BT.601.
	const matrix = stream.color_space || Math.max(stream.width, stream.height) < 1024 ? 'auto' : 'bt709';
	const scale = `scale=${FRAME.width}:${FRAME.height}:in_color_matrix=${matrix}`;
	const output = 'out_color_matrix=bt709:out_range=tv';
	if (!mix) {
		return [`${scale}:${output}`];
	}
	return [
		scale,
		'format=rgb48le',
		curve(nits ? toneMapped(nits) : `pow(${SIGNAL},${DISPLAY_GAMMA})`),
		`colorchannelmixer=${mix}`,
		curve(`pow(${SIGNAL},1/${DISPLAY_GAMMA})`),
		`scale=${output}`,
	];
}
