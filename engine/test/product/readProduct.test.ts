import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import { readProduct } from '../../src/product/readProduct';
import { engineSettingsSchema } from '../../src/settings';
import { scratchDir } from '../scratch';
import { draw, paintBottle } from './pictures';

const dir = scratchDir();
const settings = engineSettingsSchema.parse(process.env);
const withoutModel = { ...settings, CUTOUT_MODEL: dir, SUBJECT_MODEL: dir };
const brief = { productName: 'Harbor', referenceText: null, funnel: 'TOF', seed: 1, photo: 'photo.png' };

async function read(canvas, chosen = settings) {
	await writeFile(join(dir, brief.photo), canvas.toBuffer('image/png'));
	return readProduct({ brief, dir, settings: chosen });
}

function bottleOnTable() {
	return draw(800, 900, context => {
		context.fillStyle = '#dfe3dc';
		context.fillRect(0, 0, 800, 900);
		context.fillStyle = '#a9b8a4';
		context.fillRect(0, 640, 800, 260);
		paintBottle(context);
	});
}

function pixelsIn(canvas, { x, y, width, height }) {
	return canvas.getContext('2d').getImageData(x, y, width, height).data;
}

describe('readProduct', () => {
	it('cuts a product out with its own pixels, and reads its label, colours and pack', async () => {
		const photo = bottleOnTable();

		const reading = await read(photo);

		expect(reading).toMatchObject({ colorway: ['blue', 'white'], packaging: 'bottle', notices: [] });
		expect(reading.labelText).toBe('HARBOR / WATER');
		const { cutout } = reading.photo;
		expect(cutout.standsUpright).toBe(true);
		const cut = await sharp(join(dir, cutout.asset)).raw().toBuffer();
		const source = pixelsIn(photo, cutout.box);
		const truth = pixelsIn(draw(800, 900, paintBottle), cutout.box);
		const pixels = Array.from({ length: cut.length / 4 }, (_, pixel) => pixel * 4);
		const wrong = pixels.filter(at => Math.abs(cut[at + 3] - truth[at + 3]) > 128);
		const recoloured = pixels.filter(at => cut[at + 3] === 255 && [0, 1, 2].some(c => cut[at + c] !== source[at + c]));
		expect(cutout.height).toBeGreaterThan(654);
		expect(wrong.length / pixels.length).toBeLessThan(0.015);
		expect(recoloured).toEqual([]);
	});

	it('uses the alpha of a transparent PNG, less its shadow, with no model', async () => {
		const mockUp = draw(800, 900, context => {
			context.fillStyle = '#00000060';
			context.ellipse(400, 790, 260, 40, 0, 0, 2 * Math.PI);
			context.fill();
			paintBottle(context);
		});

		const { photo, notices } = await read(mockUp, withoutModel);

		expect(notices).toEqual([]);
		expect(photo.cutout.width).toBeOneOf([240, 241, 242, 243, 244, 245, 246]);
		expect(photo.cutout.box.y + photo.cutout.height).toBeLessThan(785);
	});

	it('falls back on the photo, with a notice, when the model cannot be loaded', async () => {
		const warn = vi.spyOn(console, 'warn').mockImplementation(() => undefined);

		const reading = await read(bottleOnTable(), withoutModel);

		expect(warn).toHaveBeenCalledOnce();
		warn.mockRestore();
		expect(reading.photo.cutout).toBeNull();
		expect(reading.notices.map(notice => notice.code)).toEqual(['no_cutout']);
		expect(reading.labelText).toContain('HARBOR');
		expect(reading.colorway).toContain('blue');
		expect(reading.packaging).not.toBe('');
	});

	it('cuts nothing out of a blank sliver, and says that it is small', async () => {
		const reading = await read(draw(300, 1, context => context.fillRect(0, 0, 300, 1)));

		expect(reading.photo.cutout).toBeNull();
		expect(reading.notices.map(notice => notice.code)).toEqual(['small_photo', 'no_cutout']);
	});

	it('takes only what the words say when there is no photo', async () => {
		const words = { ...brief, photo: null, productName: 'Green Tea Serum' };
		const bare = await readProduct({ brief: words, dir, settings });
		const told = await readProduct({ brief: { ...words, referenceText: 'In a pink dropper bottle' }, dir, settings });

		expect(bare).toEqual({ colorway: [], packaging: '', labelText: '', palette: [], photo: null, notices: [] });
		expect(told).toMatchObject({ colorway: ['pink'], packaging: 'dropper bottle' });
	});
});
