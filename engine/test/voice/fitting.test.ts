import { describe, expect, it } from 'vitest';
import { estimateSeconds } from '../../src/script/planning';
import { fitLines } from '../../src/voice/fitting';
import { expectOnMarks } from './marks';
import { LINES } from './sampleScript';

const TWISTS = 9;

/** Fits the script for a voice that takes `length(position)` times the planned time over each line. */
async function fit(length: (position: number) => number) {
	const fitted = await fitLines(LINES, 'TOF', async texts =>
		texts.map(text => ({
			text,
			naturalSeconds:
				estimateSeconds(text) * length(LINES.findIndex(line => [line.text, ...line.shorter].includes(text))),
			speak: () => Promise.reject(new Error('Fitting speaks nothing')),
		})),
	);
	expectOnMarks(
		fitted.map((line, i) => ({ ...LINES[i], ...line })),
		'TOF',
	);
	const paces = fitted.map(({ take, spokenSeconds }) => take.naturalSeconds / spokenSeconds);
	paces.forEach(pace => expect(Math.abs(pace - 1)).toBeLessThan(0.1501));
	return { fitted, paces, reworded: fitted.flatMap(({ take }, i) => (take.text === LINES[i].text ? [] : i)) };
}

describe('fitting speech to the marks', () => {
	it('only shifts lines while that is enough', async () => {
		const { paces, reworded } = await fit(position => (position === TWISTS ? 1.5 : 1));
		paces.forEach(pace => expect(pace).toBeCloseTo(1, 2));
		expect(reworded).toEqual([]);
	});

	it('then changes the pace, in the run that needs it alone', async () => {
		const { paces, reworded } = await fit(position => (position === TWISTS ? 2.8 : 1));
		expect(paces[TWISTS]).toBeGreaterThan(1.02);
		paces.slice(0, 3).forEach(pace => expect(pace).toBeCloseTo(1, 2));
		expect(reworded).toEqual([]);
	});

	it('then takes a shorter wording', async () => {
		const { reworded } = await fit(position => (position === TWISTS ? 3.5 : 1));
		expect(reworded).toEqual([TWISTS]);
	});

	it('slows a quick voice rather than leave a long pause', async () => {
		const { paces } = await fit(() => 0.8);
		expect(Math.min(...paces)).toBeLessThan(0.95);
	});

	it('starts a very short hook a little later', async () => {
		const { fitted } = await fit(position => (position === 0 ? 0.58 : 1));
		expect(fitted[0].startSec).toBeGreaterThan(0.2);
		expect(fitted[0].startSec).toBeLessThan(0.6);
	});

	it.each([0.4, 1.8])('fails the voice stage when speech of %f times the plan cannot fit', async length => {
		await expect(fit(() => length)).rejects.toMatchObject({ code: 'voice' });
	});
});
