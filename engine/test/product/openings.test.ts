import { describe, expect, it } from 'vitest';
import { wholeOf } from '../../src/product/boxes';
import { cutAlong, silhouetteOf } from '../../src/product/cutout/matte';
import { findOpenings, hasFilledOpening } from '../../src/product/cutout/openings';
import { traceOutline } from '../../src/product/cutout/outline';
import { covers, fieldOf } from '../../src/product/field';
import { box, logitsOf, pictureOf } from './pictures';

const SIZE = { width: 400, height: 400 };
const area = wholeOf(SIZE);
const [WHITE, BLACK, RED] = [
	[245, 245, 245],
	[20, 20, 20],
	[240, 120, 120],
];
const body = box(100, 100, 300, 360);
const disc = (across, down, radius) => (x, y) => Math.hypot(x - across, y - down) < radius;
const tab = disc(200, 82, 22);
const isProduct = (x, y) => body(x, y) || tab(x, y);

/** The cut-out of a box with a round tab, given a model that is unsure within `unsure`. */
function cut(colourAt, unsure = tab) {
	const photo = pictureOf(SIZE, (x, y) => (isProduct(x, y) ? colourAt(x, y) : WHITE));
	const logits = fieldOf({ width: 100, height: 100 }, (_, column, row) => {
		const [x, y] = [column * 4 + 2, row * 4 + 2];
		return isProduct(x, y) ? (unsure(x, y) ? 2 : 8) : -8;
	});
	const { rings } = traceOutline(logits, photo, area);
	const along = openings => {
		const matte = cutAlong({ rings, openings }, photo);
		return { mask: silhouetteOf(matte), area: matte.box };
	};
	const openings = findOpenings({ mask: logits, area }, along([]), photo);
	return { openings, keeps: (x, y) => covers(along(openings), { x, y }) };
}

describe('findOpenings', () => {
	const spot = (colour, isIn) => (x, y) => (isIn(x, y) ? colour : BLACK);
	const eye = disc(200, 82, 13);

	it('clears the backdrop from a hanging loop, and keeps its wire', () => {
		const { keeps } = cut(spot(WHITE, eye));

		expect([keeps(200, 82), keeps(200, 65), keeps(183, 82), keeps(200, 105)]).toEqual([false, true, true, true]);
	});

	it.each([
		['white print on the pack', spot(WHITE, disc(200, 200, 13)), disc(200, 200, 22)],
		['white print by the edge of the pack', spot(WHITE, disc(122, 200, 13)), disc(122, 200, 22)],
		['a white spot that the model is sure of', spot(WHITE, eye), () => false],
		['a coloured spot', spot(RED, eye), tab],
		['a white cap', spot(WHITE, tab), tab],
		['a white cap with a drawn outline', spot(WHITE, disc(200, 82, 20)), tab],
		['a white pack', () => [236, 236, 236], tab],
	])('leaves %s whole', (_, colourAt, unsure) => {
		expect(cut(colourAt, unsure).openings).toEqual([]);
	});
});

describe('hasFilledOpening', () => {
	const [outer, inner] = [disc(200, 200, 150), disc(200, 200, 100)];
	const band = (x, y) => outer(x, y) && !inner(x, y);
	const photo = pictureOf(SIZE, (x, y) => (band(x, y) ? RED : BLACK));

	it('tells a band that was cut as a disc from one that was cut open', () => {
		expect(hasFilledOpening({ mask: logitsOf(SIZE, outer), area }, photo)).toBe(true);
		expect(hasFilledOpening({ mask: logitsOf(SIZE, band), area }, photo)).toBe(false);
	});

	it('takes a narrow slit for the band’s own shadow only if it is dark', () => {
		const [whole, slit] = [box(60, 140, 340, 260), box(90, 188, 310, 212)];
		const isFilledOn = backdrop =>
			hasFilledOpening(
				{ mask: logitsOf(SIZE, whole), area },
				pictureOf(SIZE, (x, y) => (whole(x, y) && !slit(x, y) ? RED : backdrop)),
			);
		expect([BLACK, WHITE].map(isFilledOn)).toEqual([false, true]);
	});
});
