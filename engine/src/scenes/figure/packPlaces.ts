import { clamp, type Size } from '../../geometry';
import { itemAt } from '../../lists';
import { PRODUCT_KINDS, type ProductKind } from '../../script/types';
import type { Action } from './action';
import type { ActionName } from './actions';
import type { Coat } from './coats';
import { packOf, resized } from './pack';
import { holdOn } from './props/grips';
import { packMark, plainShapes } from './props/packs';
import { between, place, type Shape, type Spot } from './shapes';
import { RADIANS } from './space';
import type { Grip, Pack, Person } from './types';

/** In centimetres. */
export interface PlacedPack extends Size, Pick<Pack, 'stands' | 'gripAt'> {
	/** The middle of its base. */
	base: Spot;
	/** Whole degrees anticlockwise. Each angle is another picture. */
	angle: number;
	grip: Grip;
	/** The side from which the hand comes. The pack itself is never mirrored. */
	fromRight: boolean;
}

const GRIPS: Grip[] = ['fist', 'hands', 'hanger', 'none'];
/** Tables are seen from farther off than hands, so small packs grow more on them. Large ones must fit. */
const AT_REST = { shortest: 24, tallest: 32, widest: 25 };
/** How much of the product's colour an outline takes. In an ad that shows the real pack, a bright one would seem a rival. */
const TINTS = { alone: { body: 255, label: 150 }, understudy: { body: 36, label: 90 } };
/** As a share of its width, how far a pack may be moved aside to put its lowest part in the hand beneath it. */
export const PLAY = 0.16;

function markedBy(shape: Shape, { stands, gripAt }: Pack): PlacedPack | undefined {
	const grip = shape.article && GRIPS.find(each => shape.article === `pack in ${each}`);
	if (!grip || shape.kind !== 'outline') {
		return undefined;
	}
	const corner = (n: number): Spot => [itemAt(shape.points, 2 * n), itemAt(shape.points, 2 * n + 1)];
	const [near, far, top] = [corner(0), corner(1), corner(3)];
	const [acrossX, acrossY, upX, upY] = [far[0] - near[0], far[1] - near[1], top[0] - near[0], top[1] - near[1]];
	// Rounded, so that every frame names the same picture.
	const length = (x: number, y: number) => Number(Math.hypot(x, y).toFixed(3));
	return {
		base: between(near, far, 0.5),
		width: length(acrossX, acrossY),
		height: length(upX, upY),
		angle: Math.round(Math.atan2(-upX, upY) / RADIANS),
		grip,
		fromRight: acrossX * upY < acrossY * upX,
		stands,
		gripAt,
	};
}

function onPack(shapes: Shape[], { base, angle, fromRight }: PlacedPack): Shape[] {
	return place(shapes, base, { angle, mirrored: fromRight });
}

/** It lies in both hands, and has no flat base. */
export function isBalanced({ grip, stands }: Pick<PlacedPack, 'grip' | 'stands'>): boolean {
	return !stands && grip === 'hands';
}

/** The box that the pack's photo stays inside. */
export function roomFor(pack: PlacedPack): Shape {
	const width = pack.width * (isBalanced(pack) ? 1 + 2 * PLAY : 1);
	return itemAt(onPack(packMark({ ...pack, width }, pack.grip), pack), 0);
}

interface SortedProps {
	props: Shape[];
	held: PlacedPack[];
	/** Paints the outline that is drawn in the photo's place. */
	standIn: Coat[];
}

/** Takes the pack's marks out of the props, and either lists them for the photo or draws an outline on each. */
export function sortOutPacks(shapes: Shape[], person: Person, pictured: boolean): SortedProps {
	const { form } = packOf(person);
	const marks = shapes.map(shape => markedBy(shape, packOf(person)));
	const [props, held] = [shapes.filter((_, i) => !marks[i]), marks.filter(mark => mark !== undefined)];
	if (pictured || held.length === 0) {
		return { props, held, standIn: [] };
	}
	const bodies = held.flatMap(pack => onPack(plainShapes(form, pack).body, pack));
	const over = held.flatMap(pack => onPack([...plainShapes(form, pack).trim, ...holdOn(pack, pack.grip).thumb], pack));
	const tint = person.pack?.pictured ? TINTS.understudy : TINTS.alone;
	const labels = held.flatMap(pack => onPack(plainShapes(form, pack).label, pack));
	// prettier-ignore
	return { props: [...props, ...bodies], held: [], standIn: [[bodies, tint.body], [labels, tint.label], [over, 0]] };
}

function allBut(...barred: ProductKind[]): ProductKind[] {
	return PRODUCT_KINDS.filter(kind => !barred.includes(kind));
}

const NEAR_CHILDREN = allBut('alcohol', 'supplements', 'cleaning');
/** Places in which most products would be absurd, or some unsafe. */
const CHOOSY: Partial<Record<ActionName, ProductKind[]>> = {
	openFridge: ['food', 'drinks', 'alcohol'],
	// A table may be laid the night before, and food must not seem to be left out.
	layTable: allBut('food'),
	bathSoak: ['skincare', 'hair', 'fragrance', 'home'],
	readToChild: NEAR_CHILDREN,
	floorPlay: NEAR_CHILDREN,
};

/** Without adult company, alcohol stands only in these. That keeps it from cars, tools, sport and beds. */
// prettier-ignore
const SETTLED: ActionName[] = [
	'openFridge', 'layTable', 'pullUpChair', 'tableSit', 'photographTable', 'listen', 'placeVase',
];

export function belongsIn(name: ActionName, { rest, company }: Action, { pack }: Person): boolean {
	if (!pack || (pack.kind === 'alcohol' && rest && !company && !SETTLED.includes(name))) {
		return false;
	}
	return CHOOSY[name]?.includes(pack.kind) ?? true;
}

/** The pack on an action's table or shelf. Beside a meal, anything but food would seem to be part of it. */
export function restingPack(pack: Pack, { rest, swallows }: Action): PlacedPack[] {
	const edible = pack.contents === 'eaten' || pack.contents === 'poured' || pack.contents === 'swigged';
	if (!rest || !pack.rests || (swallows && !edible)) {
		return [];
	}
	const { shortest, tallest, widest } = AT_REST;
	const { width, height } = resized(
		pack,
		Math.min(clamp(pack.height, shortest, tallest) / pack.height, widest / pack.width),
	);
	const base: Spot = [rest[0], rest[1] - footOf(width)];
	return [{ base, width, height, angle: 0, grip: 'none', fromRight: false, stands: true, gripAt: pack.gripAt }];
}

/** How far a pack overlaps the edge of what it stands on, since its base curves up at the sides. */
export function footOf(width: number): number {
	return Math.min(2.2, width * 0.1);
}
