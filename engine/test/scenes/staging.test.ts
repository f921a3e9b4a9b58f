import fc from 'fast-check';
import { expect, it } from 'vitest';
import { actionLayout, actionPoints } from '../../src/scenes/figure';
import { hides } from '../../src/scenes/shot/placement';
import { planShot } from '../../src/scenes/shot/plan';
import { RITUALS } from '../../src/script/rituals';
import { PRODUCT_KINDS } from '../../src/script/types';
import { adInputs, adShots, showsProduct } from './fixtures';

const [{ product: BOTTLE }] = adInputs();
const side = fc.integer({ min: 150, max: 1600 });

const product = fc
	.record({ width: side, height: side, cut: fc.boolean(), standsUpright: fc.boolean(), labelAt: fc.nat(8) })
	.map(({ width, height, cut, standsUpright, labelAt }) => {
		const box = { x: 0, y: 0, width, height };
		const line = { x: width * 0.2, y: (height * labelAt) / 10, width: width * 0.6, height: height * 0.1 };
		const cutout = cut ? { asset: 'c.png', width, height, box, standsUpright, outline: [[0, 1]] } : null;
		const label = [{ text: 'LABEL', confidence: 1, box: line }];
		return { ...BOTTLE, photo: { asset: 'p.png', width, height, subject: box, cutout, label } };
	});

const ad = fc.record({
	product,
	kind: fc.constantFrom(...PRODUCT_KINDS),
	ritual: fc.constantFrom(...Object.keys(RITUALS)),
	funnel: fc.constantFrom('TOF', 'MOF', 'BOF'),
	seed: fc.nat(1000),
});

it('opens any ad on its product, and never puts the product over a face or much of the buyer', () => {
	fc.assert(
		fc.property(ad, options => {
			const inputs = adInputs(options);
			const plans = adShots(inputs).map(shot => planShot(shot, inputs[0]));
			expect(showsProduct(plans[0].shot)).toBe(true);
			for (const { shot, layout, person } of plans.filter(plan => plan.shot.product === 'paired')) {
				const { anchor } = person;
				const { head } = actionLayout(shot.direction.person, shot.person.action, person);
				const [x, y, { box }] = [anchor.x + head.x, anchor.y + head.y, layout.product];
				const covered = x > box.x && x < box.x + box.width && y > box.y && y < box.y + box.height;
				expect(covered, `${shot.person.action} in ${shot.moment}`).toBe(false);
				const points = actionPoints(shot.direction.person, shot.person.action, person);
				const hidden = points.filter(point =>
					hides(shot.subject, layout.product, anchor.x + point.x, anchor.y + point.y, 0),
				);
				expect(hidden.length / points.length).toBeLessThan(0.07);
				expect(person.height, `${shot.person.action} in ${shot.moment}`).toBeGreaterThanOrEqual(300);
			}
		}),
		{ seed: 4, numRuns: 20 },
	);
});
