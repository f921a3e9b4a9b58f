import type { Box } from '../geometry';
import { itemAt } from '../lists';
import type { Point } from './boxes';
import { type Field, regionsOf, cellCentre, cellsOf, boxOfCells } from './field';

/** What a silhouette says of the product. */
export interface Shape {
	/** Height over width, of the largest piece. */
	tallness: number;
	form: 'necked' | 'tapered' | 'straight' | 'irregular';
	/** Whether it has a level base under its centre. */
	balances: boolean;
}

const BANDS = 20;
/** About seven degrees. A pack that leans more would rest on a corner. */
const MAX_TILT = 0.12;

export function shapeOf(silhouette: Field): Shape {
	const [piece = []] = regionsOf(silhouette);
	const box = boxOfCells(silhouette, piece);
	const areas = new Array<number>(BANDS).fill(0);
	for (const cell of piece) {
		const band = Math.floor(((cellCentre(silhouette, cell).y - box.y) / box.height) * BANDS);
		areas[band] = itemAt(areas, band) + 1;
	}
	const widths = areas.map(area => area / Math.max(...areas));
	return {
		tallness: box.height / box.width,
		form: formOf(widths, piece.length / (box.width * box.height)),
		balances:
			balances(silhouette) &&
			tiltOf(
				piece.map(cell => cellCentre(silhouette, cell)),
				box,
			) < MAX_TILT,
	};
}

/** `widths` run from top to bottom, as shares of the widest. */
function formOf(widths: number[], fullness: number): Shape['form'] {
	const width = (band: number) => itemAt(widths, band);
	const body = widths.slice(9, 18);
	if (fullness < 0.55) {
		return 'irregular';
	}
	if (width(1) > 0.93 && width(9) < width(1) && width(17) < 0.85 && width(17) > 0.4) {
		return 'tapered';
	}
	if (Math.min(...body) < 0.8) {
		return 'irregular';
	}
	return Math.min(width(2), width(3)) < 0.75 ? 'necked' : 'straight';
}

/** How far the body's middle line runs sideways for each step down. */
function tiltOf(points: Point[], box: Box): number {
	const middleAt = (share: number) => {
		const band = points.filter(({ y }) => Math.abs((y - box.y) / box.height - share) < 0.1);
		return band.reduce((sum, { x }) => sum + x, 0) / band.length;
	};
	return Math.abs(middleAt(0.3) - middleAt(0.7)) / (0.4 * box.height);
}

function balances(silhouette: Field): boolean {
	const cells = cellsOf(silhouette);
	const depth = 0.1 * Math.min(silhouette.width, silhouette.height);
	const base = boxOfCells(
		silhouette,
		cells.filter(cell => cellCentre(silhouette, cell).y > silhouette.height - depth - 1),
	);
	const centre = cells.reduce((sum, cell) => sum + cellCentre(silhouette, cell).x, 0) / cells.length;
	const lean = Math.abs(centre - base.x - base.width / 2) / base.width;
	return base.width > 0.4 * silhouette.width && lean < 0.3;
}
