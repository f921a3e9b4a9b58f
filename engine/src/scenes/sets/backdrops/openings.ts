// The shapes that light takes on a wall, fitted round what it must hold, and the same light where it falls on the floor.
import { clamp } from '../../../geometry';
import { type Corners, type Pen, polygon, TURN } from '../../paint/brush';
import type { Sheet } from './backdrop';

/** For each pixel up the wall, a shadow on the floor runs this far toward the lens, and this far to the side. */
export const FALL = { near: 1.25, aside: 1.05 };
/** Light on the floor is twice as wide this far up the wall. */
const WIDENING = 620;
const MARGIN = 80;
const NARROWEST = 580;
/** Wide light slopes down by this much for each pixel to the left. */
const SLOPE = 0.085;

interface Span {
	left: number;
	right: number;
	top: number;
	foot: number;
}

export function spanOf({ subject, focus, top, leftmost, floorY }: Sheet): Span {
	const half = clamp(subject.width / 2 + MARGIN, NARROWEST / 2, 520);
	const left = Math.max(leftmost, focus.x - half);
	return { left, right: left + 2 * half, top: clamp(subject.y - 150, top, top + 110), foot: floorY };
}

function arc(x: number, y: number, radius: number, from: number, to: number): Corners {
	return Array.from({ length: 61 }, (_, step) => {
		const angle = from + ((to - from) * step) / 60;
		return [x + Math.cos(angle) * radius, y + Math.sin(angle) * radius] as const;
	});
}

function arch({ left, right, top, foot }: Span): Corners {
	const radius = (right - left) / 2;
	return [[left, foot], ...arc(left + radius, top + radius, radius, TURN / 2, TURN), [right, foot]];
}

/** A band whose upper and lower edges slope, and which the floor cuts off. */
function pane(left: number, right: number, from: number, to: number, foot: number): Corners {
	const sloped = (x: number, y: number) => [x, Math.min(foot, y + (1210 - x) * SLOPE)] as const;
	return [sloped(left, from), sloped(right, from), sloped(right, to), sloped(left, to)];
}

const OPENINGS = {
	arch: span => [arch(span)],
	arcade(span) {
		const bay = span.right - span.left + 70;
		return [-2, -1, 0, 1].map(step => arch({ ...span, left: span.left + step * bay, right: span.right + step * bay }));
	},
	disc({ left, right, top, foot }) {
		const radius = clamp((foot - top) * 0.62, (right - left) / 2 + 60, 600);
		return [arc((left + right) / 2, top + radius, radius, 0, TURN).map(([x, y]) => [x, Math.min(y, foot)] as const)];
	},
	doorway: ({ left, right, top, foot }) => [pane(left, right + 20, top - 10, foot, foot)],
	window: ({ left, top, foot }) => [pane(Math.min(left, 380) - 300, 1300, top - 8, foot, foot)],
	panes: ({ left, top, foot }) => [
		pane(-200, left + 20, top - 8, foot, foot),
		pane(left + 48, 1300, top - 8, foot, foot),
	],
	blinds: ({ top, foot }) =>
		Array.from({ length: Math.ceil((foot - top) / 58) }, (_, slat) =>
			pane(-200, 1300, top + slat * 58 - 8, top + slat * 58 + 39, foot),
		),
} satisfies Record<string, (span: Span) => Corners[]>;
export type Opening = keyof typeof OPENINGS;

export function fillOpening(pen: Pen, opening: Opening, sheet: Sheet): void {
	OPENINGS[opening](spanOf(sheet)).forEach(corners => polygon(pen, corners));
}

/** The opening's light on the floor, leaning toward the product's side and widening toward the lens. */
export function fillSpill(pen: Pen, opening: Opening, sheet: Sheet): void {
	const { focus, floorY } = sheet;
	const fallen = ([x, y]: Corners[number]) => {
		const up = floorY - y;
		return [focus.x + (x - focus.x) * (1 + up / WIDENING) - up * FALL.aside, floorY + up * FALL.near] as const;
	};
	OPENINGS[opening](spanOf(sheet)).forEach(corners => polygon(pen, corners.map(fallen)));
}
