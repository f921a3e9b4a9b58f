import { join } from 'node:path';
import { beatRanges, SCENE_SECONDS } from '@adstudio/contract';
import sharp from 'sharp';
import { sceneFilm } from '../../src/scenes';
import { featuresProduct } from '../../src/scenes/figure';
import { sceneShots } from '../../src/scenes/story/storyboard';
import { spreadWords } from '../../src/script/planning';
import { briefFor, NO_PHOTO } from '../script/fixtures';

const LINES = [
	[0.08, 'Not a morning person?', 'hook', 'morning person'],
	[3.0, 'Two alarms, one sock, and you are already late for everything.', '', 'already late'],
	[7.1, 'This bottle, tagged below, is half the secret.', 'trigger microLoop', 'half the secret'],
	[10.1, 'The other half? Give me twenty seconds.', 'openLoop', 'twenty seconds'],
	[13.1, 'Curtains open, the street still quiet.', '', 'still quiet'],
	[16.0, 'And here is the part you will like.', 'microLoop', ''],
	[18.9, 'You are first outside, and you like it.', '', 'first outside'],
	[22.2, 'See it closer in the tag.', 'trigger', ''],
	[24.4, 'But first, listen.', 'microLoop', ''],
	[25.8, 'The cap twists. Orange catches the light.', '', 'the light'],
	[29.1, 'The alarm is already set.', '', 'already set'],
	[31.2, 'That other half?', 'microLoop', ''],
	[32.7, 'Shoes on before the first sip.', 'payoff', 'Shoes on'],
	[35.2, 'Be first outside.', 'cta', 'first outside'],
	[36.8, 'Tap the product tag.', 'cta trigger', ''],
	[38.4, 'Good morning, morning person.', 'loopBack', 'morning person'],
] as const;

const SCENES = [1, 2, 3, 4, 5, 6];
export const PRODUCT_COLOURS = { left: [214, 92, 30], right: [30, 90, 200] };

/** A bottle-shaped product whose left and right halves differ, so that mirroring would show. */
export async function writeProduct(dir) {
	const [left, right] = Object.values(PRODUCT_COLOURS).map(colour => `rgb(${colour})`);
	const halves = `<rect width="150" height="900" fill="${left}"/><rect x="150" width="150" height="900" fill="${right}"/>`;
	const svg = (width, height, body) =>
		sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`));
	await svg(300, 900, halves).toFile(join(dir, 'cutout.png'));
	for (const [file, backdrop] of Object.entries({ 'photo.png': '#ccc', 'dim.png': '#999' })) {
		const photo = `<rect width="1000" height="1200" fill="${backdrop}"/><g transform="translate(350 150)">${halves}</g>`;
		await svg(1000, 1200, photo).toFile(join(dir, file));
	}
}

const BOX = { x: 350, y: 150, width: 300, height: 900 };
const PRODUCT = {
	...NO_PHOTO,
	colorway: ['orange', 'blue'],
	packaging: 'bottle',
	labelText: 'SUNUP',
	palette: [{ hex: '#d65c1e', share: 1 }],
	photo: {
		asset: 'photo.png',
		width: 1000,
		height: 1200,
		subject: BOX,
		cutout: { asset: 'cutout.png', width: 300, height: 900, box: BOX, standsUpright: true, outline: [[0, 1]] },
		label: [{ text: 'SUNUP', confidence: 0.99, box: { x: 380, y: 520, width: 240, height: 90 } }],
	},
};
export const UNCUT_PRODUCT = { ...PRODUCT, photo: { ...PRODUCT.photo, cutout: null } };
const WIDE_BOX = { x: 100, y: 400, width: 800, height: 400 };
export const WIDE_UNCUT_PRODUCT = { ...PRODUCT, photo: { ...UNCUT_PRODUCT.photo, subject: WIDE_BOX, label: [] } };
export const DIM_UNCUT_PRODUCT = { ...PRODUCT, photo: { ...UNCUT_PRODUCT.photo, asset: 'dim.png' } };

/** A kind of product and a seed that give each treatment. */
export const TREATED = {
	sunlit: { kind: 'home', seed: 0 },
	magazine: { kind: 'home', seed: 1 },
	cinema: { kind: 'home', seed: 2 },
	scrapbook: { kind: 'home', seed: 3 },
	water: { kind: 'cleaning', seed: 5 },
	sport: { kind: 'fitness', seed: 6, ritual: 'runner' },
	neon: { kind: 'electronics', seed: 4, ritual: 'musicLover' },
	lamp: { kind: 'shoes', seed: 9, ritual: 'cityWalker' },
	soiree: { kind: 'alcohol', seed: 3, ritual: 'host' },
	candlelit: { kind: 'home', shelf: 'candles', ritual: 'windDown' },
	dappled: { kind: 'toys', seed: 8 },
};

/** The six scenes' inputs. `delay` stands for speech that comes later than planned. */
export function adInputs({
	ritual = 'earlyRiser',
	funnel = 'TOF',
	seed = 1,
	delay = 0,
	gender = null,
	kind = 'drinks',
	shelf = 'coldDrinks',
	productName = 'Sunup',
	...rest
} = {}) {
	const lines = LINES.map(([start, text, roles, punch], position) => {
		const startSec = start + (position ? delay : 0);
		const endSec = (LINES[position + 1]?.[0] ?? 39.9) - 0.15;
		return {
			beat: beatRanges(funnel).findLast(beat => beat.startSec <= start).name,
			text,
			roles: roles.split(' ').filter(Boolean),
			headline: punch ? { lead: '', punch } : null,
			shorter: [],
			startSec,
			endSec,
			words: spreadWords(text, startSec, endSec),
		};
	});
	const buyer = { identity: 'the morning person', ritual, gender, age: null, pet: null };
	const script = { buyer, lines, kind, shelf, displayName: 'Sunup', notices: [] };
	const brief = { ...briefFor(productName), funnel, seed };
	const common = { brief, product: PRODUCT, script, take: 0, lines, assetDir: '', layers: 'all' };
	return SCENES.map(index => ({ ...common, index, ...rest }));
}

export function adFilm(inputs) {
	const films = inputs.map(sceneFilm);
	return seconds => films[Math.floor(seconds / SCENE_SECONDS)](seconds);
}

/** Each shot once, though it may show in two scenes. */
export function adShots(inputs) {
	return [...new Map(inputs.flatMap(sceneShots).map(shot => [shot.startSec, shot])).values()];
}

/** The draws whose picture is of a kind, such as `product`, `figure` or `text`. */
export function drawsOf(kind, draws) {
	return draws.filter(draw => draw.picture.key.replace(/^\[+"/, '').startsWith(`${kind}"`));
}

export function textsOf(draws) {
	return drawsOf('text', draws).map(draw => JSON.parse(draw.picture.key)[1]);
}

/** The product, shown large or at the buyer's own scale. */
export function productsOf(draws) {
	return [...drawsOf('product', draws), ...drawsOf('held', draws)];
}

export function showsProduct({ product, person, direction }) {
	return Boolean(product ?? (person && featuresProduct(direction.person, person.action)));
}
