import { AD_SECONDS, SCENE_SECONDS } from '@adstudio/contract';
import { describe, expect, it } from 'vitest';
import { describeScene, sceneFilm } from '../../src/scenes';
import { describeAction } from '../../src/scenes/figure';
import { COLOURWAYS } from '../../src/scenes/sets/palettes';
import { planShot } from '../../src/scenes/shot/plan';
import { directAd } from '../../src/scenes/story/direction';
import { sightsOf } from '../../src/scenes/story/sights';
import { sceneShots } from '../../src/scenes/story/storyboard';
import { SUITED, TREATMENTS } from '../../src/scenes/story/treatments';
import { lettersOf } from '../../src/scenes/type';
import { spreadWords } from '../../src/script/planning';
import { RITUALS } from '../../src/script/rituals';
import { PRODUCT_KINDS } from '../../src/script/types';
import { NO_PHOTO } from '../script/fixtures';
import {
	adFilm,
	adInputs,
	adShots,
	drawsOf,
	productsOf,
	showsProduct,
	textsOf,
	TREATED,
	UNCUT_PRODUCT,
} from './fixtures';

const FUNNELS = ['TOF', 'MOF', 'BOF'];
const TIMES = Array.from({ length: 80 }, (_, step) => step / 2 + 0.2);
const LAST_FRAME = AD_SECONDS - 1 / 30;

describe('the storyboard', () => {
	it.each(Object.keys(RITUALS).map((ritual, position) => [ritual, FUNNELS[position % 3], position]))(
		'takes one %s (%s) from today to who they become, in at least four scenes',
		(ritual, funnel, seed) => {
			const inputs = adInputs({ ritual, funnel, seed });
			const shots = adShots(inputs);
			const actionsOf = beat => shots.filter(shot => shot.beat === beat).map(shot => shot.person?.action);
			const story = shots[0].direction.story;
			expect(actionsOf('Identify')).toContain(story.today[0]);
			expect(actionsOf('Vision Reframe')).toContain(story.ritual);
			expect(inputs.filter(input => sceneShots(input).some(shot => shot.person)).length).toBeGreaterThanOrEqual(4);
			expect(new Set(shots.map(shot => JSON.stringify(shot.direction.person))).size).toBe(1);
		},
	);

	it.each(FUNNELS)('fills a %s ad with short shots that cut where a line or a phrase starts', funnel => {
		const inputs = adInputs({ funnel });
		const shots = adShots(inputs);
		expect(shots.map(shot => shot.startSec)).toEqual([0, ...shots.slice(0, -1).map(shot => shot.endSec)]);
		for (const shot of shots) {
			const line = inputs[0].lines[shot.lines[0]];
			const starts = shot.half === 'second' ? line.words.map(word => word.startSec) : [line.startSec];
			expect(Math.min(...starts.map(start => Math.abs(start - shot.startSec)))).toBeLessThanOrEqual(0.3);
			expect(shot.endSec - shot.startSec).toBeGreaterThan(0.8);
			expect(shot.endSec - shot.startSec).toBeLessThan(3.8);
		}
	});

	it('casts the audience that the brief names, and varies the person otherwise', () => {
		const cast = gender => [1, 2, 3, 4, 5, 6, 7, 8].map(seed => directAd(adInputs({ seed, gender })[0], 0).person);
		expect(new Set(cast('man').map(person => person.gender))).toEqual(new Set(['man']));
		expect(new Set(cast(null).map(person => person.gender)).size).toBe(2);
	});

	it.each(['skincare', 'makeup', 'hair', 'fragrance', 'supplements'])('shows no %s in use', kind => {
		const inputs = adInputs({ ritual: 'slowMorning' }).map(input => ({ ...input, script: { ...input.script, kind } }));
		const phrases = adShots(inputs).flatMap(({ person }) => (person ? describeAction(person.action).phrase : []));
		expect(phrases).not.toEqual([]);
		expect(phrases.join()).not.toMatch(/drink|snack|appl/);
	});

	it.each([
		['Cedar Jar', 'candles', true],
		['Rattan Table Lamp', 'decor', true],
		['Light Roast Coffee', 'hotDrinks', false],
	])('lights %s by lamplight only if it gives light', (productName, shelf, glows) => {
		for (const seed of [1, 2, 3]) {
			const [input] = adInputs({ seed });
			const ad = { ...input, brief: { ...input.brief, productName }, script: { ...input.script, shelf } };
			const { colours } = directAd(ad, 0);
			const isLamplit = Object.values(colours).every(({ lit }) => lit === '#ffc47c');
			expect(isLamplit).toBe(glows);
		}
	});

	it('shows a light-up collar after dark, glowing in its own colour', () => {
		const [input] = adInputs({ kind: 'pets', ritual: 'dogWalker' });
		const { treatment, person } = directAd({ ...input, brief: { ...input.brief, productName: 'LED Collar' } }, 0);
		expect(treatment).toBe(TREATMENTS.neon);
		expect(person.light).toEqual({ source: 'collar', color: COLOURWAYS.terracotta.vivid });
	});

	it.each(PRODUCT_KINDS)('gives four ads of one %s product four treatments', kind => {
		expect(new Set([7, 8, 9, 10].map(seed => directAd(adInputs({ kind, seed })[0], 0).treatment)).size).toBe(4);
	});

	it('never shows alcohol in the treatment that would draw children', () => {
		expect(SUITED.alcohol).not.toContain('dappled');
	});

	it('sets a shot in the place that its line names', () => {
		const direction = directAd(adInputs({ ritual: 'cityWalker' })[0], 0);
		const where = text => sightsOf([{ moment: 'life', beat: 'Vision Reframe', text }], direction)[0].place;
		expect([where('Picture the beach at six.'), where('Picture it.'), where('Out of the kitchen.')]).toEqual([
			'coast',
			'street',
			'street',
		]);
	});

	it.each(Object.entries(TREATED))(
		'never repeats a shot in a %s ad, nor leaves the product out of four',
		(name, options) => {
			const inputs = adInputs(options);
			const shots = adShots(inputs).map(shot => planShot(shot, inputs[0]).shot);
			expect(shots[0].direction.treatment).toBe(TREATMENTS[name]);
			const looks = shots.map(({ set, view, person, product }) => JSON.stringify([set, view, person, product]));
			expect(looks.filter((look, position) => look === looks[position - 1])).toEqual([]);
			expect(shots.map(shot => (showsProduct(shot) ? 'x' : '-')).join('')).not.toContain('----');
		},
	);
});

describe('the film', () => {
	it.each(Object.keys(TREATED))('of a %s ad opens on the product and the question, and ends where it began', name => {
		const film = adFilm(adInputs(TREATED[name]));
		const [[first], [last]] = [0, LAST_FRAME].map(seconds => productsOf(film(seconds)));
		expect(textsOf(film(0)).join(' ').toLowerCase()).toContain('not a morning person?');
		expect(last.picture.key).toBe(first.picture.key);
		expect(Math.hypot(last.x - first.x, last.y - first.y)).toBeLessThan(3);
	});

	it('says AI-generated on every frame, and never stretches the product', () => {
		for (const draws of TIMES.map(adFilm(adInputs()))) {
			expect(textsOf(draws)).toContain('AI-generated');
			for (const { width, height, picture } of productsOf(draws)) {
				expect(width / height / (picture.width / picture.height)).toBeCloseTo(1, 2);
			}
		}
	});

	it.each(FUNNELS)(
		'shows type, an arrow and the product while a %s trigger is said, and no arrow otherwise',
		funnel => {
			const inputs = adInputs({ funnel });
			const film = adFilm(inputs);
			for (const line of inputs[0].lines) {
				const draws = film(line.startSec + 0.5);
				const triggers = line.roles.includes('trigger');
				expect(drawsOf('arrow', draws)).toHaveLength(Number(triggers));
				if (triggers) {
					expect(drawsOf('product', draws)).toHaveLength(1);
					expect(textsOf(draws).join(' ')).toMatch(/tagged below|in the tag|tap the product tag/i);
				}
			}
		},
	);

	it.each(Object.keys(TREATED))('shows every word of a %s ad as it is due', name => {
		const inputs = adInputs({ ...TREATED[name] });
		const film = adFilm(inputs);
		for (const word of inputs[0].lines.flatMap(line => line.words)) {
			const shown = textsOf(film((word.startSec + word.endSec) / 2 - 0.03)).join(' ');
			expect(lettersOf(shown)).toContain(lettersOf(word.text));
		}
	});

	it('never puts the end of a later sentence under a headline', () => {
		const inputs = adInputs();
		const line = inputs[0].lines[4];
		const text = 'Watch the flame settle. Feel the warmth of the glass on your fingers.';
		Object.assign(line, {
			text,
			headline: { lead: '', punch: 'flame settle' },
			words: spreadWords(text, line.startSec, line.endSec),
		});
		const shown = textsOf(adFilm(inputs)(line.endSec - 0.1)).join(' ');
		expect(shown).toMatch(/fingers/i);
		expect(shown).not.toMatch(/flame/i);
	});

	it('lands a headline as its first word is said, and hits its punch on its own word', () => {
		const inputs = adInputs();
		const film = adFilm(inputs);
		const when = text => inputs[0].lines[1].words.find(word => word.text === text).startSec;
		const punchAt = seconds => drawsOf('text', film(seconds)).find(draw => /already/i.test(textsOf([draw])[0]));
		expect(punchAt(when('and') - 0.3)).toBeUndefined();
		expect(punchAt(when('already') + 0.3).width).toBeGreaterThan(punchAt(when('already') - 0.1).width * 1.04);
	});

	it.each(['skincare', 'hair', 'supplements'])('never sets %s beside the life before it', kind => {
		const shots = [1, 2, 3, 4].flatMap(seed => adShots(adInputs({ kind, seed })));
		const cold = shots.filter(({ set }) => set.drab);
		expect(cold).not.toEqual([]);
		expect(cold.filter(({ product }) => product)).toEqual([]);
	});

	it.each([
		['right', [0.2, 0.35]],
		['left', [0.65, 0.8]],
	])('lays a hairdryer that points %s below the buyer’s head, and turned from them', (side, handle) => {
		const { photo } = adInputs()[0].product;
		const cutout = { ...photo.cutout, standsUpright: false, outline: [[0, 1], handle] };
		const product = { ...UNCUT_PRODUCT, photo: { ...photo, cutout } };
		const shots = [1, 2, 3, 4].flatMap(seed => adShots(adInputs({ kind: 'hair', seed, product })));
		const shared = shots
			.map(shot => planShot(shot, adInputs({ product })[0]))
			.filter(({ shot }) => shot.product === 'paired');
		expect(shared.filter(({ shot }) => shot.moment === 'hook')).toHaveLength(4);
		for (const { layout, person } of shared) {
			const { box } = layout.product;
			expect(box.x + box.width / 2 > person.anchor.x ? 'right' : 'left').toBe(side);
			expect(box.y).toBeGreaterThan(person.box.y + person.box.height * 0.3);
		}
	});

	it('paints the same sets and products when the speech comes later than planned', () => {
		const keysAt = delay => {
			const inputs = adInputs({ delay });
			const film = adFilm(inputs);
			const draws = adShots(inputs).flatMap(shot => film(shot.endSec - 0.05));
			return new Set(draws.map(draw => draw.picture.key).filter(key => !/^\[+"(text|figure|onFloor|held)"/.test(key)));
		};
		expect(keysAt(0.2)).toEqual(keysAt(0));
	});

	it.each(FUNNELS)('gives an uncut photo whole frames of a %s ad, and the person at least four scenes', funnel => {
		const inputs = adInputs({ funnel, product: UNCUT_PRODUCT });
		const film = adFilm(inputs);
		const shows = (kind, seconds) => drawsOf(kind, film(seconds)).length > 0;
		const triggers = inputs[0].lines.filter(line => line.roles.includes('trigger')).map(line => line.startSec + 0.5);
		expect([0, ...triggers, LAST_FRAME].filter(seconds => !shows('product', seconds))).toEqual([]);
		for (const seconds of TIMES) {
			expect(shows('figure', seconds) || shows('product', seconds)).toBe(true);
		}
		expect(TIMES.filter(seconds => !shows('figure', seconds))).not.toEqual([]);
		const peopled = TIMES.filter(seconds => shows('figure', seconds));
		expect(new Set(peopled.map(seconds => Math.floor(seconds / SCENE_SECONDS))).size).toBeGreaterThanOrEqual(4);
	});

	it('invents no pack for an ad with no photo, and shows the person and the name throughout', () => {
		for (const draws of TIMES.map(adFilm(adInputs({ product: NO_PHOTO })))) {
			expect(productsOf(draws)).toEqual([]);
			expect(drawsOf('figure', draws)).not.toEqual([]);
			expect(textsOf(draws)).toContain('Sunup');
		}
	});

	it.each([
		['backdrop', ['figure']],
		['overModel', ['product', 'text', 'scrim']],
		['overCreator', ['text', 'scrim']],
	])('draws only its share of the scene for the %s layers', (layers, kinds) => {
		const draws = sceneFilm(adInputs({ layers })[0])(1);
		expect(['figure', 'product', 'text', 'scrim'].filter(kind => drawsOf(kind, draws).length > 0)).toEqual(kinds);
	});
});

describe('describeScene', () => {
	it('puts the identity, colorway, packaging and label in every prompt, and the poster inside its scene', () => {
		for (const input of adInputs()) {
			const { prompt, filmingTip, posterSec } = describeScene(input);
			expect(prompt).toMatch(/the morning person.*orange, blue.*bottle.*SUNUP/);
			expect(filmingTip).toMatch(/^Film .*\.$/);
			expect(Math.ceil(posterSec / SCENE_SECONDS)).toBe(input.index);
		}
	});
});
