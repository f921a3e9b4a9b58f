import { wcagContrast } from 'culori';
import { describe, expect, it } from 'vitest';
import { nth } from '../../src/lists';
import { COLOURWAYS, SKIES, SKIES_AT } from '../../src/scenes/sets/palettes';
import { ROOMS, roomSet } from '../../src/scenes/sets/rooms';
import { homeOf, STYLE_NAMES } from '../../src/scenes/sets/rooms/home';
import { moodOf } from '../../src/scenes/sets/rooms/hours';
import { sceneOf } from '../../src/scenes/sets/rooms/scene';
import { FLOOR_Y, HEADLINE_BOX } from '../../src/scenes/zones';

const NAMES = Object.keys(ROOMS);
const OPTIONS = { seed: 'home', lightX: 540, side: 1, defocus: 12, ledgeY: null, headlineBottom: 550 };
const BEHIND_PERSON = { x: 300, y: 780, width: 480, height: FLOOR_Y - 780 };

function built(name, seed, sky, colourway = COLOURWAYS.teal) {
	return sceneOf(name, seed, homeOf(seed, colourway), moodOf(sky, colourway));
}

/** What a room is made of, leaving out its colours and whatever glows, since a fire is lit only at some hours. */
function shapeOf({ solids, shell }) {
	const fixed = solids.filter(({ surface }) => surface.glow === 0);
	return JSON.stringify([fixed.map(({ centre }) => centre), shell.openings.map(({ side, middle }) => [side, middle])]);
}

/** Gives the contrasts of an ink with a grid over a box of the set's room, the lowest first. */
async function photographed(set) {
	const [{ picture, ...room }] = set.behind;
	const pixels = await picture.paint();
	return (box, ink) =>
		Array.from({ length: 400 }, (_, point) => {
			const column = ((box.x + (box.width * (point % 20)) / 19 - room.x) / room.width) * picture.width;
			const row = ((box.y + (box.height * Math.floor(point / 20)) / 19 - room.y) / room.height) * picture.height;
			const offset = (Math.floor(row) * picture.width + Math.floor(column)) * 4;
			return wcagContrast(`rgb(${pixels.slice(offset, offset + 3).join()})`, ink);
		}).sort((a, b) => a - b);
}

describe('a room', () => {
	it.each(NAMES)('%s is lit, and is the same room, under every sky and in every colourway', name => {
		const scenes = Object.values(SKIES).map((sky, position) =>
			built(name, name, sky, nth(Object.values(COLOURWAYS), position)),
		);
		for (const { solids, lights } of scenes) {
			expect(lights.length).toBeGreaterThan(0);
			expect(solids.flatMap(({ centre, axes }) => [centre, ...axes].flat()).every(Number.isFinite)).toBe(true);
		}
		expect(new Set(scenes.map(shapeOf)).size).toBe(1);
	});

	it.each(NAMES.map((name, position) => [name, nth(Object.values(SKIES_AT).flat(), position * 5), position]))(
		'%s under the %s sky is clearly lighter than the person, and lets the type be read',
		async (name, sky, position) => {
			const colourway = nth(Object.values(COLOURWAYS), position);
			const set = roomSet(name, SKIES[sky], colourway, { ...OPTIONS, seed: `home ${position}` });
			const contrasts = await photographed(set);
			const withPerson = contrasts(BEHIND_PERSON, set.person.colour);
			expect(withPerson[20]).toBeGreaterThan(2.5);
			expect(withPerson[200]).toBeGreaterThan(4.5);
			for (const ink of [set.inks.text, set.inks.accent]) {
				expect(contrasts(HEADLINE_BOX, ink)[0]).toBeGreaterThan(4.5);
			}
		},
	);

	it('is much darker overhead by night than by day', async () => {
		const overhead = async sky =>
			(await photographed(roomSet('lounge', sky, COLOURWAYS.teal, OPTIONS)))(HEADLINE_BOX, 'black')[200];
		expect(await overhead(SKIES.daylight)).toBeGreaterThan(4 * (await overhead(SKIES.night)));
	});

	it('has a ceiling in view in one style of home alone, and never in a bathroom, kitchen or gym', () => {
		const seeds = Array.from({ length: 40 }, (_, seed) => `home ${seed}`);
		const lowStyles = name =>
			new Set(
				seeds
					.filter(seed => built(name, seed, SKIES.daylight).shell.height < 5)
					.map(seed => homeOf(seed, COLOURWAYS.teal).name),
			);
		expect(lowStyles('lounge')).toEqual(new Set(['cottage']));
		expect(['bathroom', 'kitchen', 'gym'].flatMap(name => [...lowStyles(name)])).toEqual([]);
	});

	it('differs from home to home, and homes come in every style', () => {
		const seeds = Array.from({ length: 40 }, (_, seed) => `home ${seed}`);
		expect(new Set(seeds.map(seed => homeOf(seed, COLOURWAYS.teal).name))).toEqual(new Set(STYLE_NAMES));
		expect(new Set(seeds.map(seed => shapeOf(built('lounge', seed, SKIES.daylight)))).size).toBe(seeds.length);
	});
});
