import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { turn } from '../../src/product/boxes';
import { cutAlong } from '../../src/product/cutout/matte';
import { straighten } from '../../src/product/cutout/straighten';
import { sampleColour } from '../../src/product/picture';
import { box, pictureOf } from './pictures';

const CENTRE = { x: 130, y: 150 };
const placed = (x, y, lean) => {
	const turned = turn({ x, y }, lean);
	return { x: CENTRE.x + turned.x, y: CENTRE.y + turned.y };
};

/** A red pack of 80 by 200 pixels with a blue mark near its top left, on green. */
function straightened(degrees) {
	const lean = (degrees * Math.PI) / 180;
	const photo = pictureOf({ width: 270, height: 310 }, (column, row) => {
		const { x, y } = turn({ x: column + 0.5 - CENTRE.x, y: row + 0.5 - CENTRE.y }, -lean);
		return box(-25, -75, -15, -65)(x, y) ? [0, 0, 255] : box(-41, -101, 41, 101)(x, y) ? [255, 0, 0] : [0, 255, 0];
	});
	const ring = [placed(-40, -100, lean), placed(40, -100, lean), placed(40, 100, lean), placed(-40, 100, lean)];
	const paths = { rings: [ring], openings: [] };
	return straighten(photo, cutAlong(paths, photo), paths);
}

describe('straighten', () => {
	it('stands a leaning pack up, unstretched, unmirrored and with no backdrop in it', async () => {
		const leans = fc.integer({ min: -22, max: 22 }).filter(degrees => Math.abs(degrees) > 2);
		const stands = fc.asyncProperty(leans, async degrees => {
			const { matte, picture, move } = await straightened(degrees);

			expect(matte.box.width).toBeOneOf([80, 81, 82, 83]);
			expect(matte.box.height).toBeOneOf([200, 201, 202, 203]);
			const mark = move(placed(-20, -70, (degrees * Math.PI) / 180));
			expect(Math.hypot(mark.x - matte.box.x - 20, mark.y - matte.box.y - 30)).toBeLessThan(2.5);
			expect(sampleColour(picture, mark.x, mark.y)).toEqual([0, 0, 255]);
			const greens = matte.rgba.filter((value, at) => at % 4 === 1 && value > 100 && matte.rgba[at + 2] === 255);
			expect(greens).toHaveLength(0);
		});
		await fc.assert(stands, { seed: 1, numRuns: 5 });
	});

	it('leaves a box that stands, seen from a corner', async () => {
		const corners = [20, 100, 110, 50, 210, 80, 210, 140, 120, 190, 20, 160];
		const ring = [0, 2, 4, 6, 8, 10].map(at => ({ x: corners[at], y: corners[at + 1] }));
		const paths = { rings: [ring], openings: [] };
		const photo = pictureOf({ width: 270, height: 270 }, () => [255, 0, 0]);

		expect(await straighten(photo, cutAlong(paths, photo), paths)).toBeNull();
	});

	it.each([0, 1, 40])('leaves a pack at %i degrees as it was shot', async degrees => {
		expect(await straightened(degrees)).toBeNull();
	});
});
