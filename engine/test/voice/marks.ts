import { beatRange, type Funnel, type LineRole } from '@adstudio/contract';
import { expect } from 'vitest';
import type { TimedLine } from '../../src/script/types';

type Placed = Pick<TimedLine, 'beat' | 'roles' | 'startSec' | 'endSec'>;

/** The timing rules, stated apart from the code that meets them. */
export function expectOnMarks(lines: Placed[], funnel: Funnel) {
	const startsOf = (role: LineRole) => lines.filter(line => line.roles.includes(role)).map(line => line.startSec);
	startsOf('trigger').forEach((start, i) => expect(Math.abs(start - [8, 23, 38][i])).toBeLessThanOrEqual(1.5));
	startsOf('microLoop').forEach((start, i) => expect(Math.abs(start - 8 * (i + 1))).toBeLessThanOrEqual(1));
	startsOf('payoff').forEach(start => expect(start).toBeGreaterThan(32));
	lines.forEach((line, i) => {
		const pause = (lines[i + 1]?.startSec ?? 40) - line.endSec;
		expect(line.startSec).toBeGreaterThanOrEqual(beatRange(funnel, line.beat).startSec);
		expect(line.startSec).toBeLessThan(beatRange(funnel, line.beat).endSec);
		expect(pause).toBeGreaterThan(0.1);
		expect(pause).toBeLessThan(1.1);
	});
}
