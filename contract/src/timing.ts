import { z } from 'zod';

export const AD_SECONDS = 40;
export const SCENE_COUNT = 6;
export const SCENE_SECONDS = AD_SECONDS / SCENE_COUNT;
export const TRIGGER_SECONDS = [8, 23, 38] as const;
export const MICRO_LOOP_SECONDS = [8, 16, 24, 32] as const;
export const PAYOFF_AFTER_SECONDS = 32;

export const funnelSchema = z.enum(['TOF', 'MOF', 'BOF']);
export type Funnel = z.infer<typeof funnelSchema>;

export const BEAT_NAMES = [
	'Scroll-Stop',
	'Identify',
	'Open-Loop',
	'Vision Reframe',
	'Trust Stack',
	'Urgency',
	'Hard Identity CTA',
] as const;
export type BeatName = (typeof BEAT_NAMES)[number];

export const LINE_ROLES = ['hook', 'openLoop', 'microLoop', 'trigger', 'payoff', 'cta', 'loopBack'] as const;
export type LineRole = (typeof LINE_ROLES)[number];

const BEAT_SECONDS: Record<Funnel, Record<BeatName, number>> = {
	TOF: weights(3, 4, 6, 9, 7, 5, 6),
	MOF: weights(2, 3, 5, 8, 10, 6, 6),
	BOF: weights(2, 2, 4, 6, 9, 9, 8),
};

function weights(...seconds: number[]): Record<BeatName, number> {
	return Object.fromEntries(BEAT_NAMES.map((name, i) => [name, seconds[i]])) as Record<BeatName, number>;
}

/** A half-open range: a beat holds its start and not its end. */
export interface BeatRange {
	index: number;
	name: BeatName;
	startSec: number;
	endSec: number;
	hasClickTrigger: boolean;
}

export function beatRange(funnel: Funnel, name: BeatName): BeatRange {
	const position = BEAT_NAMES.indexOf(name);
	const startSec = BEAT_NAMES.slice(0, position).reduce((sum, earlier) => sum + BEAT_SECONDS[funnel][earlier], 0);
	const endSec = startSec + BEAT_SECONDS[funnel][name];
	const hasClickTrigger = TRIGGER_SECONDS.some(mark => mark >= startSec && mark < endSec);
	return { index: position + 1, name, startSec, endSec, hasClickTrigger };
}

export function beatRanges(funnel: Funnel): BeatRange[] {
	return BEAT_NAMES.map(name => beatRange(funnel, name));
}
