import type { Box } from '../../geometry';
import { wholeOf } from '../boxes';
import { colourDistance, medianColour, type Picture, type Rgb, sampleColour, toPicture, toSharp } from '../picture';

/** The photo as the models see it. */
export interface Stage {
	picture: Picture;
	/** Where the photo itself lies in `picture`. */
	frame: Box;
	isPlain: boolean;
}

const SAMPLES_A_SIDE = 50;
const MARGIN = 0.12;

/** Shops crop their pack shots tightly, and the models lose what touches the frame, so a plain backdrop is extended. */
export async function stagePhoto(photo: Picture): Promise<Stage> {
	const plain = plainBorder(photo);
	if (!plain) {
		return { picture: photo, frame: wholeOf(photo), isPlain: false };
	}
	const margin = Math.ceil(MARGIN * Math.max(photo.width, photo.height));
	const [r, g, b] = plain;
	const sides = { left: margin, top: margin, right: margin, bottom: margin };
	const picture = await toPicture(toSharp(photo).extend({ ...sides, background: { r, g, b } }));
	return { picture, frame: { ...wholeOf(photo), x: margin, y: margin }, isPlain: true };
}

function plainBorder(photo: Picture): Rgb | null {
	const { width, height } = photo;
	const colours = Array.from({ length: SAMPLES_A_SIDE }, (_, step) => (step + 0.5) / SAMPLES_A_SIDE).flatMap(share => [
		sampleColour(photo, share * width, 0),
		sampleColour(photo, share * width, height),
		sampleColour(photo, 0, share * height),
		sampleColour(photo, width, share * height),
	]);
	const median = medianColour(colours);
	return colours.filter(colour => colourDistance(colour, median) < 5).length > 0.65 * colours.length ? median : null;
}
