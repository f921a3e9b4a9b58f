import type { Box, Size } from '../../geometry';
import { type Draw, FRAMES_PER_SECOND } from '../../render/frame';
import { paintAccent, toneOf } from './accent';
import { type Action, stage, type Tableau } from './action';
import { type ActionName, ACTIONS } from './actions';
import { ink, softened, WORD_PIXELS } from './ink';
import { shine } from './light';
import { belongsIn, type PlacedPack, roomFor } from './packPlaces';
import { drawnHeight, type Extent, extentOf, line, type Spot } from './shapes';
import { steps } from './space';
import { spotsCovered } from './spots';
import { type Lens, printed } from './stencil';
import type { ActionLayout, FigureLook, Framing, Person, Point } from './types';

const STANDING_HEIGHT = drawnHeight(175);
const STANDING_WAIST = 92;
/** Covers what moves between the moments at which a loop is measured. */
const MEASURING_MARGIN = 4;
const MEASURED_MOMENTS = 16;
/** Beyond this a picture is painted smaller, and so softer, to bound its time and memory. */
const MOST_PIXELS = 260_000;
/** The softness, in its own pixels, of a picture that is softened once and scaled up. */
const SOFTNESS = 0.85;
/** The outermost word of each row is never softened, so it must stay clear. */
const CLEAR_BORDER = WORD_PIXELS + 1;
const BACKDROP_ALPHA = 212;
const CUT_ALPHA = 55;
const RIM_CENTIMETRES = 1.5;
/** In frame pixels. Any deeper, and it streaks across a face that is seen close. */
const DEEPEST_RIM = 10;

type Featured = 'held' | 'resting' | null;

/** In centimetres. */
interface Measure {
	whole: Extent;
	body: Extent;
	head: Spot;
	features: Featured;
	/** By phase, as they are asked for. */
	packs: Map<number, PlacedPack[]>;
	spots?: Spot[];
}

const MOST_MEASURES = 128;
const measures = new Map<string, Record<'whole' | 'waistUp', Measure>>();

function measure(person: Person, name: ActionName, crop: Framing['crop']): Measure {
	const key = JSON.stringify([person, name]);
	const both = measures.get(key) ?? measuredBothWays(person, name);
	if (measures.size >= MOST_MEASURES) {
		measures.clear();
	}
	measures.set(key, both);
	return both[crop ?? 'whole'];
}

function measuredBothWays(person: Person, name: ActionName) {
	const action = ACTIONS[name];
	const drawn = (extent: Extent) => ({ ...extent, bottom: drawnHeight(extent.bottom), top: drawnHeight(extent.top) });
	const moments = steps(1 / MEASURED_MOMENTS, 1, MEASURED_MOMENTS - 1).map(phase =>
		stage(person, action, phase, belongsIn(name, action, person)),
	);
	const placed = moments.flatMap(({ packs }) => packs);
	const mean = (axis: 0 | 1) => moments.reduce((sum, { actor }) => sum + actor.head[axis], 0) / moments.length;
	const above = (base: number): Measure => ({
		whole: drawn(
			extentOf(
				moments.flatMap(({ actor, props, backdrop, light, packs }) => [
					...packs.map(roomFor),
					...actor.shapes,
					...props,
					...backdrop,
					...(light ? [...light.shapes, line(light.halo - MEASURING_MARGIN / 2, light.centre)] : []),
				]),
				base,
			),
		),
		body: drawn(
			extentOf(
				moments.flatMap(({ actor }) => actor.shapes),
				base,
			),
		),
		head: [mean(0), drawnHeight(mean(1))],
		features: placed.length === 0 ? null : placed.some(({ grip }) => grip !== 'none') ? 'held' : 'resting',
		packs: new Map(),
	});
	return { whole: above(0), waistUp: above(action.waist ?? STANDING_WAIST) };
}

/** Where an action lies round its anchor. Every length is in proportion to `height`. */
export function actionLayout(person: Person, name: ActionName, { height, facing, crop }: Framing): ActionLayout {
	const { seconds, stride = 0, railing = 0 } = ACTIONS[name];
	const { whole, body, head } = measure(person, name, crop);
	const scale = height / STANDING_HEIGHT;
	const side = facing === 'right' ? 1 : -1;
	function toBox({ left, right, bottom, top }: Extent, margin: number): Box {
		const tall = (top - bottom + margin) * scale;
		const x = ((side > 0 ? left : -right) - margin) * scale;
		return { x, y: -tall, width: (right - left + 2 * margin) * scale, height: tall };
	}
	return {
		seconds,
		bounds: toBox(whole, MEASURING_MARGIN),
		body: toBox(body, 0),
		head: { x: head[0] * side * scale, y: (whole.bottom - head[1]) * scale },
		railing: crop ? 0 : drawnHeight(railing) * scale,
		groundSpeed: (stride / seconds) * side * scale,
	};
}

/** Points spread over what an action covers, in frame pixels from its anchor. */
export function actionPoints(person: Person, name: ActionName, { height, facing, crop }: Framing): Point[] {
	const measured = measure(person, name, crop);
	measured.spots ??= spotsCovered(person, name, measured.whole);
	const scale = height / STANDING_HEIGHT;
	return measured.spots.map(([x, y]) => ({ x: (facing === 'right' ? x : -x) * scale, y: -y * scale }));
}

/** The phase of the frame that shows a time. */
function shownPhase({ seconds: length, calm }: Action, seconds: number): number {
	const count = Math.round(length * FRAMES_PER_SECOND);
	const frame = ((Math.round(seconds * FRAMES_PER_SECOND) % count) + count) % count;
	const held = calm && frame / count >= calm[0] && frame / count < calm[1];
	return (held ? frame - (frame % 2) : frame) / count;
}

/** Where an action shows the product's own photo, in a shot that may. */
export function featuresProduct(person: Person, name: ActionName): Featured {
	return measure(person, name, undefined).features;
}

/** A pack as it lies in the frame. Its own lengths are still in centimetres. */
export interface SeenPack extends Omit<PlacedPack, 'base'> {
	/** The middle of its base, in frame pixels from the anchor. */
	base: Point;
	/** Frame pixels to a centimetre. */
	scale: number;
}

/** Where the pack's photo goes in the frame that `figureDraw` gives for the same time. */
export function packsSeen(person: Person, name: ActionName, seconds: number, framing: Framing): SeenPack[] {
	const { whole, features, packs } = measure(person, name, framing.crop);
	const phase = features === 'held' ? shownPhase(ACTIONS[name], seconds) : 0;
	const placed = packs.get(phase) ?? stage(person, ACTIONS[name], phase, features !== null).packs;
	packs.set(phase, placed);
	const [scale, side] = [framing.height / STANDING_HEIGHT, framing.facing === 'right' ? 1 : -1];
	return placed.map(({ base: [x, y], angle, fromRight, ...pack }) => ({
		...pack,
		base: { x: x * side * scale, y: (whole.bottom - drawnHeight(y)) * scale },
		angle: angle * side + 0,
		fromRight: fromRight !== side < 0,
		scale,
	}));
}

function paintMask({ actor, props, backdrop, cutOut }: Tableau, size: Size, lens: Lens): Uint8Array {
	// prettier-ignore
	return softened(printed([[backdrop, BACKDROP_ALPHA], [[...actor.shapes, ...props], 255], [cutOut, CUT_ALPHA]], size, lens), size);
}

/** An action at a time since its start, standing on `anchor`. All frames of a loop share one box. */
export function figureDraw(person: Person, name: ActionName, seconds: number, look: FigureLook, anchor: Point): Draw {
	const action = ACTIONS[name];
	const phase = shownPhase(action, seconds);
	const { sunk = 0 } = look;
	const whole = actionLayout(person, name, look).bounds;
	const bounds = { ...whole, height: whole.height - sunk };
	// Frame pixels to one of the picture's: scaling up gives the blur for nothing.
	const coarseness = Math.max(1, look.blur / SOFTNESS, Math.sqrt((bounds.width * bounds.height) / MOST_PIXELS));
	const size = {
		width: Math.ceil((bounds.width / coarseness + 2 * CLEAR_BORDER) / WORD_PIXELS) * WORD_PIXELS,
		height: Math.ceil(bounds.height / coarseness) + CLEAR_BORDER,
	};
	const left = bounds.x - CLEAR_BORDER * coarseness;
	const down = look.flipped ? 1 : -1;

	function paint(): Uint8Array {
		const scale = look.height / STANDING_HEIGHT / coarseness;
		const base = measure(person, name, look.crop).whole.bottom + sunk / coarseness / scale;
		const tableau = stage(person, action, phase, look.pictured);
		const lens = {
			offsetX: -left / coarseness,
			offsetY: (look.flipped ? 0 : size.height) - base * scale * down,
			scaleX: look.facing === 'right' ? scale : -scale,
			scaleY: scale * down,
		};
		const rim = look.rim && { ...look.rim, depth: Math.min(RIM_CENTIMETRES * scale, DEEPEST_RIM / coarseness) };
		const mask = paintMask(tableau, size, lens);
		const pixels = ink(mask, size, look.color, rim);
		// A floor shadow has no colour and no flame.
		if (person.accent && tableau.coats.length > 0 && !look.flipped) {
			paintAccent(pixels, size, lens, tableau.coats, toneOf(person.accent, person.article, look.color));
		}
		if (tableau.light && !look.flipped) {
			const source = softened(printed([[tableau.light.shapes, 255]], size, lens), size);
			shine(pixels, { figure: mask, source }, size, lens, tableau.light);
		}
		return pixels;
	}

	return {
		picture: { key: JSON.stringify(['figure', name, phase, look, person]), ...size, paint },
		x: anchor.x + left,
		y: look.flipped ? anchor.y : anchor.y - sunk - size.height * coarseness,
		width: size.width * coarseness,
		height: size.height * coarseness,
	};
}
