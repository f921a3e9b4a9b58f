import { AD_SECONDS, SCENE_SECONDS } from '@adstudio/contract';
import { describe, expect, it } from 'vitest';
import { FRAME } from '../../src/render/frame';
import { describeScene, sceneFilm } from '../../src/scenes';
import { describeAction } from '../../src/scenes/figure';
import { planShot } from '../../src/scenes/shot/plan';
import { sceneShots } from '../../src/scenes/story/storyboard';
import { composeDraft } from '../../src/script/composer';
import { SHELVES } from '../../src/script/composer/library';
import { planLines } from '../../src/script/planning';
import { screenInput } from '../../src/script/subject';
import { adFilm, adInputs, adShots, drawsOf, productsOf, showsProduct, UNCUT_PRODUCT } from './fixtures';

const FUNNELS = ['TOF', 'MOF', 'BOF'];
const HANDLING = ['showProduct', 'readLabel', 'pickUp', 'setDown', 'handOver'];

/** The six scenes' inputs for a story of the library. */
function storyInputs(shelfName, seed, options = {}) {
	const shelf = SHELVES.find(({ name }) => name === shelfName);
	const inputs = adInputs({ seed, funnel: FUNNELS[seed % 3], ...options });
	const [{ brief, product, script }] = inputs;
	const placement = { kind: shelf.kind, shelf, form: shelf.forms[0], notices: [] };
	const draft = composeDraft(screenInput(brief, product), placement, 0);
	const told = { ...script, ...draft, kind: shelf.kind, shelf: shelf.name };
	return inputs.map(input => ({ ...input, script: told, lines: planLines(draft.lines, brief.funnel) }));
}

const COLUMN_EDGE = 550;

describe('an ad with a shot list', () => {
	it.each(SHELVES.map(({ name }, seed) => [name, seed]))('for %s shows what its lines ask for', (shelf, seed) => {
		const inputs = storyInputs(shelf, seed);
		const shots = adShots(inputs);
		const asked = shots
			.filter(({ moment, lines }) => moment === 'life' && lines.length === 1)
			.map(shot => {
				const { shows = [] } = inputs[0].script.lines[shot.lines[0]];
				const either = shot.half ? undefined : shows.find(([action]) => action === shot.person.action);
				return { shot, wanted: either ?? shows.at(shot.half === 'second' ? -1 : 0) };
			})
			.filter(({ wanted }) => wanted && ![...HANDLING, 'use'].includes(wanted[0]));
		const followed = asked.filter(({ shot, wanted }) => shot.person.action === wanted[0]);
		expect(followed.length).toBeGreaterThanOrEqual(Math.max(4, asked.length - 2));
		for (const { shot, wanted } of followed) {
			const { set, direction, person } = shot;
			expect(set.kind === 'backdrop' || direction.skies[wanted[2]].includes(set.sky)).toBe(true);
			expect(set.drab || !describeAction(person.action).today).toBe(true);
		}
		expect(showsProduct(shots[0])).toBe(true);
		expect(shots.filter(({ product }) => product === 'closeUp')).toHaveLength(1);
		expect(inputs.filter(input => sceneShots(input).some(({ person }) => person)).length).toBeGreaterThanOrEqual(4);
	});

	it('shows the pour while the lines tell of it', () => {
		const inputs = storyInputs('coldDrinks', 0);
		const [shot] = adShots(inputs).filter(({ moment }) => moment === 'closeUp');
		expect(inputs[0].lines[shot.lines[0]].beat).toBe('Trust Stack');
		expect(shot.sensation).toBe('pour');
	});

	it('handles no plain box in place of a product that has no cut-out', () => {
		for (const seed of [0, 1, 2, 3, 4]) {
			const shots = adShots(storyInputs('deskTech', seed, { product: UNCUT_PRODUCT }));
			expect(shots.filter(({ person }) => HANDLING.includes(person?.action))).toEqual([]);
		}
	});

	it('keeps a held product in the frame and clear of the type', () => {
		const held = [1, 2, 3, 4].flatMap(seed => {
			const inputs = storyInputs('coldDrinks', seed);
			const film = adFilm(inputs);
			return adShots(inputs).flatMap(shot => {
				const { typeBottom, aside } = planShot(shot, inputs[0]).layout;
				const times = [shot.startSec + 0.5, shot.endSec - 0.05];
				return times
					.flatMap(seconds => drawsOf('held', film(seconds)))
					.map(draw => ({ ...draw, typeBottom: aside && draw.x > COLUMN_EDGE ? 0 : typeBottom }));
			});
		});
		expect(held.length).toBeGreaterThan(0);
		expect(held.filter(({ x, y, width, typeBottom }) => x < 0 || x + width > FRAME.width || y < typeBottom)).toEqual(
			[],
		);
	});
});

describe('the opening', () => {
	it('takes four forms, each with the product in the first frame and where the last frame leaves it', () => {
		const ads = ['coldDrinks', 'snacks', 'lips'].flatMap(shelf =>
			Array.from({ length: 12 }, (_, seed) => storyInputs(shelf, seed)),
		);
		const openings = new Map(ads.map(inputs => [sceneShots(inputs[0])[0].view, inputs]));
		for (const inputs of openings.values()) {
			const [[first], [last]] = [sceneFilm(inputs[0])(0), sceneFilm(inputs[5])(AD_SECONDS - 1 / 30)].map(productsOf);
			expect(Math.hypot(last.x - first.x, last.y - first.y)).toBeLessThan(8);
		}
		expect(openings.size).toBe(4);
	});
});

it('gives each scene a thumbnail from a shot of its own', () => {
	for (const seed of [0, 1, 2]) {
		const inputs = storyInputs('candles', seed);
		const shots = adShots(inputs);
		const times = inputs.map(input => describeScene(input).posterSec);
		expect(times.map(seconds => Math.ceil(seconds / SCENE_SECONDS))).toEqual([1, 2, 3, 4, 5, 6]);
		expect(new Set(times.map(seconds => shots.findLast(shot => shot.startSec <= seconds))).size).toBe(6);
	}
});
