import { beatRanges, funnelSchema, type LineRole } from '@adstudio/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { estimateSeconds, planLines } from '../../src/script/planning';
import { scheduleLines } from '../../src/script/schedule';
import { expectOnMarks } from './marks';
import { LINES } from './sampleScript';

const RUNS = { seed: 21, numRuns: 200 };

/** Lines read off a timeline that obeys every rule, so that a schedule is known to exist. */
const feasible = fc
	.record({
		funnel: fc.constantFrom(...funnelSchema.options),
		jitters: fc.array(fc.integer({ min: 5, max: 45 }), { minLength: 16, maxLength: 16 }),
		pauses: fc.array(fc.integer({ min: 21, max: 95 }), { minLength: 16, maxLength: 16 }),
	})
	.map(({ funnel, jitters, pauses }) => {
		const marks = [0, 3, 5, 8, 11, 13, 16, 19, 21, 23, 24.5, 27, 30, 32, 35, 38];
		const starts = marks.map((mark, i) => (i === 0 ? 0.08 : mark + jitters[i] / 100));
		const rolesAt = (mark: number) =>
			Object.entries({ trigger: [8, 23, 38], microLoop: [8, 16, 24.5, 32], payoff: [35] })
				.filter(([, seconds]) => seconds.includes(mark))
				.map(([role]) => role as LineRole);
		const lines = marks.map(mark => ({
			beat: beatRanges(funnel)
				.filter(beat => beat.startSec <= mark)
				.slice(-1)[0].name,
			roles: rolesAt(mark),
		}));
		const durations = starts.map((start, i) => (starts[i + 1] ?? 40) - start - pauses[i] / 100);
		return { funnel, lines, durations };
	});
const factors = fc.array(fc.integer({ min: 60, max: 150 }), { minLength: 16, maxLength: 16 });

describe('scheduling', () => {
	it('finds a schedule whenever one exists', () => {
		fc.assert(
			fc.property(feasible, ({ funnel, lines, durations }) => scheduleLines(lines, durations, funnel).fits),
			RUNS,
		);
	});

	it('keeps every line on its mark and inside its leeway', () => {
		fc.assert(
			fc.property(feasible, factors, fc.constantFrom(0, 0.15), ({ funnel, lines, durations }, percents, give) => {
				const spoken = durations.map((seconds, i) => seconds * (1 + (percents[i] - 105) / 300));
				const leeways = spoken.map(seconds => ({ shortest: seconds * (1 - give), longest: seconds * (1 + give) }));
				const schedule = scheduleLines(lines, spoken, funnel, leeways);
				fc.pre(schedule.fits);
				const { starts, durations: given } = schedule;
				given.forEach((seconds, i) => expect(Math.abs(seconds / spoken[i] - 1)).toBeLessThan(give + 1e-9));
				expectOnMarks(
					lines.map((line, i) => ({ ...line, startSec: starts[i], endSec: starts[i] + given[i] })),
					funnel,
				);
			}),
			RUNS,
		);
	});

	it('blames a run of lines that no change elsewhere can mend', () => {
		fc.assert(
			fc.property(feasible, factors, ({ funnel, lines, durations }, percents) => {
				const spoken = durations.map((seconds, i) => (seconds * percents[i]) / 100);
				const miss = scheduleLines(lines, spoken, funnel);
				fc.pre(!miss.fits);
				const leeways = spoken.map((seconds, i) =>
					i >= miss.from && i < miss.position ? { shortest: seconds, longest: seconds } : { shortest: 0, longest: 40 },
				);
				expect(scheduleLines(lines, spoken, funnel, leeways).fits).toBe(false);
			}),
			RUNS,
		);
	});
});

describe('planning', () => {
	it('times every written word in order, inside its line', () => {
		const lines = planLines(LINES, 'TOF');
		expectOnMarks(lines, 'TOF');
		for (const { text, words, startSec, endSec } of lines) {
			expect(words.map(word => word.text).join(' ')).toBe(text);
			expect(words[0].startSec).toBe(startSec);
			expect(words.at(-1)?.endSec).toBeCloseTo(endSec);
		}
	});

	it('counts a price by how it is said', () => {
		expect(estimateSeconds('Just $24.99.')).toBeCloseTo(estimateSeconds('Just twenty-four dollars ninety-nine.'));
	});
});
