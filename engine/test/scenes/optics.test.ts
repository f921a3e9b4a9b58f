import fc from 'fast-check';
import { expect, it } from 'vitest';
import { pooled } from '../../src/scenes/sets/rooms/optics/filters';
import { aimer, plateOver, sidesOf } from '../../src/scenes/sets/rooms/optics/lens';
import { Ray } from '../../src/scenes/sets/rooms/optics/ray';
import { pruned, reachesPast, trace, treeOf } from '../../src/scenes/sets/rooms/optics/solids';
import { COLOURWAYS, SKIES } from '../../src/scenes/sets/palettes';
import { homeOf } from '../../src/scenes/sets/rooms/home';
import { moodOf } from '../../src/scenes/sets/rooms/hours';
import { sceneOf } from '../../src/scenes/sets/rooms/scene';
import { lensFor } from '../../src/scenes/sets/rooms/view';

it('a ray meets the same solid among those that its tile can see as among all', () => {
	const { solids } = sceneOf('kitchen', 'one', homeOf('one', COLOURWAYS.teal), moodOf(SKIES.dusk, COLOURWAYS.teal));
	const tree = treeOf(solids);
	const view = { box: { x: 0, y: 0, width: 1080, height: 1920 }, personX: 300, blur: 9, typeBottom: 600 };
	const plate = plateOver(view.box, 4);
	const inTile = fc.double({ min: 0, max: 16, noNaN: true });
	const met = new Set();
	const property = fc.property(fc.nat(9), fc.nat(250), fc.nat(460), inTile, inTile, (seed, x, y, across, down) => {
		const lens = lensFor('kitchen', `${seed}`, view);
		const sides = sidesOf(lens, plate, { x, y, width: 16, height: 16 });
		const inView = pruned(tree, branch => sides.every(side => reachesPast(branch, lens.place, side)));
		const [all, few] = [tree, inView].map(branch => {
			const ray = new Ray();
			aimer(lens, plate)(ray, x + across, y + down);
			if (branch) {
				trace(branch, ray, false);
			}
			return ray.face;
		});
		met.add(all);
		expect(few).toBe(all);
	});
	fc.assert(property, { seed: 1, numRuns: 600 });
	expect(met.size).toBeGreaterThan(20);
});

it('pooling gives the mean of the samples nearby, and takes none from another face', () => {
	const size = { width: 30, height: 30 };
	const faces = Int32Array.from({ length: 900 }, (_, pixel) => (pixel % 30 < 15 ? 1 : 2));
	const samples = Float32Array.from(faces, (face, pixel) => (Math.floor(pixel / 30) % 2 ? -1 : face - 1));
	const means = pooled(samples, faces, size, 0.5);
	// Five of the nine rows hold samples, and the usual value counts as one more.
	expect(means[14 * 30 + 22]).toBeCloseTo(45.5 / 46, 4);
	expect(means[14 * 30 + 15]).toBeCloseTo(25.5 / 26, 4);
	expect(means[14 * 30 + 14]).toBeCloseTo(0.5 / 26, 4);
});
