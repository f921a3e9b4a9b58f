import { SCENE_SECONDS } from '@adstudio/contract';
import type { Box, Size } from '../geometry';

export const FRAME: Size = { width: 1080, height: 1920 };
/** One frame in YUV 4:2:0. */
export const FRAME_BYTES = FRAME.width * FRAME.height * 1.5;
export const FRAMES_PER_SECOND = 30;
export const FRAMES_PER_SCENE = Math.round(SCENE_SECONDS * FRAMES_PER_SECOND);

/** A bitmap that is painted once and then only moved, scaled and faded. */
export interface Picture extends Size {
	/** Names everything that decides its pixels: pictures of one ad with the same key are painted once. */
	key: string;
	/** sRGB, four bytes a pixel, alpha not premultiplied. Width and height are whole numbers. */
	paint(): Uint8Array | Uint8ClampedArray | Promise<Uint8Array | Uint8ClampedArray>;
}

/** A picture stretched to a box of the frame, with sub-pixel precision, over what was drawn before it. */
export interface Draw extends Box {
	picture: Picture;
	opacity?: number;
	/** Only this part of the frame is touched. */
	clip?: Box;
}

/** The draws of the frame at a time in the ad, back to front. */
export type Film = (seconds: number) => Draw[];
