import sharp from 'sharp';
import { boxOfCells, cellsOf, fieldOf, holesOf, isOnBorder, maskOf, regionsOf, shareInside, valueAt } from '../field';
import type { Matte } from './matte';

const SOLID = 230;
const FAINT = 12;
/** Pixels kept round the body, so that its soft edge survives. */
const RIM = 1;

/** The cut-out that a transparent PNG already holds, less any shadow. Null if its transparency is only a frame. */
export async function matteFromAlpha(path: string): Promise<Matte | null> {
	if (!(await sharp(path).metadata()).hasAlpha) {
		return null;
	}
	const { data, info } = await sharp(path).raw().toBuffer({ resolveWithObject: true });
	const alphaOf = (pixel: number) => data[pixel * 4 + 3] ?? 0;
	const solid = fieldOf(info, pixel => Number(alphaOf(pixel) >= SOLID));
	// A shadow is see-through, dark and grey. Glass is see-through too, but light or tinted.
	const isGlass = (pixel: number) => {
		const colour = data.subarray(pixel * 4, pixel * 4 + 3);
		return Math.max(...colour) > 170 || Math.max(...colour) - Math.min(...colour) > 50;
	};
	const matter = fieldOf(info, pixel => Number(alphaOf(pixel) >= SOLID || (alphaOf(pixel) > FAINT && isGlass(pixel))));
	const regions = regionsOf(matter).filter(region => shareInside(solid, region) > 0.02);
	const cells = regions.filter(region => region.length > 0.002 * (regions[0]?.length ?? 0)).flat();
	if (cells.length === 0) {
		return null;
	}
	const box = boxOfCells(info, cells);
	const onBorder = cells.filter(cell => isOnBorder(info, cell)).length / (2 * (info.width + info.height));
	const isFrame = cells.length > 0.97 * box.width * box.height || onBorder > 0.6;
	if (isFrame) {
		return null;
	}
	const body = maskOf(info, cells.concat(holesOf(maskOf(info, cells)).flat()));
	const rgba = new Uint8Array(box.width * box.height * 4);
	const steps = [-RIM, 0, RIM];
	const kept = fieldOf(box, (_, x, y) =>
		Number(steps.some(across => steps.some(down => valueAt(body, box.x + x + across, box.y + y + down) > 0))),
	);
	for (const pixel of cellsOf(kept)) {
		const source = (box.y + Math.floor(pixel / box.width)) * info.width + box.x + (pixel % box.width);
		data.copy(rgba, pixel * 4, source * 4, source * 4 + 4);
	}
	return { box, rgba };
}
