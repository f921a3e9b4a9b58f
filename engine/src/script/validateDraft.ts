import type { Subject } from './subject';
import type { Draft } from './types';
import { claimFaults } from './validation/claims';
import type { Fault } from './validation/fault';
import { formFaults, timingFaults } from './validation/form';
import { roleFaults } from './validation/roles';

/** Everything wrong with a draft, whichever writer wrote it, the gravest first. A valid draft gives an empty list. */
export function validateDraft(draft: Draft, subject: Subject): Fault[] {
	const { lines } = draft;
	const { funnel } = subject.brief;
	const faults = [
		...claimFaults(draft, subject),
		...formFaults(draft),
		...(lines.length > 0 ? [...roleFaults(lines, funnel), ...timingFaults(lines, funnel)] : []),
	];
	return [...new Map(faults.map(fault => [fault.message, fault])).values()];
}
