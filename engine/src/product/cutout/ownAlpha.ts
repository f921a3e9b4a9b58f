import sharp from 'sharp';
import { grow, placeIn, wholeOf } from '../boxes';
import {
	boxOfCells,
	cellCentre,
	covers,
	fieldOf,
	holesOf,
	isOnBorder,
	maskOf,
	regionsOf,
	shareInside,
	valueAt,
} from '../field';
import { regionOf } from '../picture';
import type { Matte } from './matte';

const SOLID = 230;
const FAINT = 12;
/** The product is told from its shadow at this size, which also keeps a pixel or two of soft edge round it. */
const SEARCH_SIDE = 800;

/** The cut-out that a transparent PNG already holds, less any shadow. Null if its transparency is only a frame. */
export async function matteFromAlpha(path: string): Promise<Matte | null> {
	const photo = await sharp(path).metadata();
	if (!photo.hasAlpha) {
		return null;
	}
	const { data, info: grid } = await sharp(path)
		.resize(SEARCH_SIDE, SEARCH_SIDE, { fit: 'inside', withoutEnlargement: true, kernel: 'linear' })
		.raw()
		.toBuffer({ resolveWithObject: true });
	const alphaOf = (cell: number) => data[cell * 4 + 3] ?? 0;
	// A shadow is see-through, dark and grey. Glass is see-through too, but light or tinted.
	const isGlass = (cell: number) => {
		const colour = data.subarray(cell * 4, cell * 4 + 3);
		return Math.max(...colour) > 170 || Math.max(...colour) - Math.min(...colour) > 50;
	};
	const solid = fieldOf(grid, cell => Number(alphaOf(cell) >= SOLID));
	const matter = fieldOf(grid, cell => Number(alphaOf(cell) >= SOLID || (alphaOf(cell) > FAINT && isGlass(cell))));
	const regions = regionsOf(matter).filter(region => shareInside(solid, region) > 0.02);
	const cells = regions.filter(region => region.length > 0.002 * (regions[0]?.length ?? 0)).flat();
	if (cells.length === 0) {
		return null;
	}
	const bounds = boxOfCells(grid, cells);
	const onBorder = cells.filter(cell => isOnBorder(grid, cell)).length / (2 * (grid.width + grid.height));
	if (cells.length > 0.97 * bounds.width * bounds.height && onBorder > 0.3) {
		return null;
	}

	const body = maskOf(grid, cells.concat(holesOf(maskOf(grid, cells)).flat()));
	const steps = [0, -1, 1];
	const isKept = (x: number, y: number) =>
		steps.some(down => steps.some(across => valueAt(body, x + across, y + down)));
	const box = grow(placeIn(wholeOf(photo), grid, grow(bounds, grid, 1)), photo);
	const kept = fieldOf(grid, (_, x, y) => Number(isKept(x, y)));
	const patch = { mask: kept, area: wholeOf(photo) };
	const rgba = await sharp(path).extract(regionOf(box)).raw().toBuffer();
	for (let pixel = 0; pixel < box.width * box.height; pixel++) {
		const { x, y } = cellCentre(box, pixel);
		if (!covers(patch, { x: box.x + x, y: box.y + y })) {
			rgba.writeUInt32LE(0, pixel * 4);
		}
	}
	return { box, rgba };
}
