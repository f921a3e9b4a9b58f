import type { Funnel } from '@adstudio/contract';
import { StageError } from '../errors';
import { itemAt } from '../lists';
import { estimateSeconds, leastSeconds } from '../script/planning';
import { roundSeconds, type Schedule, scheduleLines } from '../script/schedule';
import type { DraftLine } from '../script/types';
import type { Speaker, Take } from './speaker';

const MAX_PACE_PERCENT = 15;
/** The hook has no line before it to share its silence with, so as a last resort it starts up to this much later. */
const MAX_HOOK_DELAY_SECONDS = 0.5;

export interface FittedLine {
	take: Take;
	startSec: number;
	endSec: number;
	/** How long the take is to be spoken for. A very quick one may end before its line does. */
	spokenSeconds: number;
}

function secondsAtPace(take: Take, percent: number): number {
	return take.naturalSeconds / (1 + percent / 100);
}

/** Shifts the lines, and where that is not enough lets the run that misses change its pace, 1% at a time. */
function scheduleTakes(lines: readonly DraftLine[], takes: readonly Take[], funnel: Funnel): Schedule {
	const lineSeconds = (take: Take, percent: number) => Math.max(secondsAtPace(take, percent), leastSeconds(take.text));
	const durations = takes.map(take => lineSeconds(take, 0));
	const paces = takes.map(take => ({ take, long: 0, short: 0 }));
	for (;;) {
		const leeways = paces.map(({ take, long, short }, position) => ({
			shortest: lineSeconds(take, long),
			longest: lineSeconds(take, -short) + (position === 0 && short === MAX_PACE_PERCENT ? MAX_HOOK_DELAY_SECONDS : 0),
		}));
		const schedule = scheduleLines(lines, durations, funnel, leeways);
		if (schedule.fits) {
			return schedule;
		}
		const { problem, from, position } = schedule;
		const run = paces.slice(from, position).filter(pace => pace[problem] < MAX_PACE_PERCENT);
		if (run.length === 0) {
			return schedule;
		}
		run.forEach(pace => pace[problem]++);
	}
}

/** The wording that saves just enough in the run that is too long, or else the one that saves most. */
function chooseShorter(lines: readonly DraftLine[], takes: readonly Take[], miss: Schedule & { fits: false }) {
	const options = lines
		.flatMap((line, position) => {
			const { text: current } = itemAt(takes, position);
			return line.shorter.map(text => ({ position, text, saved: estimateSeconds(current) - estimateSeconds(text) }));
		})
		.filter(({ position, saved }) => position >= miss.from && position < miss.position && saved > 0)
		.sort((a, b) => a.saved - b.saved);
	return options.find(({ saved }) => saved >= miss.seconds * (1 + MAX_PACE_PERCENT / 100)) ?? options.at(-1);
}

/** Puts every line on its mark: by shifting, then by pace, then by a shorter wording. Speech is never cut. */
export async function fitLines(lines: readonly DraftLine[], funnel: Funnel, speaker: Speaker): Promise<FittedLine[]> {
	const takes = await speaker(lines.map(line => line.text));
	let schedule = scheduleTakes(lines, takes, funnel);
	while (!schedule.fits) {
		const shorter = schedule.problem === 'long' && chooseShorter(lines, takes, schedule);
		if (!shorter) {
			const { problem, from, position, seconds } = schedule;
			throw new StageError(
				'voice',
				`This voice speaks too ${problem === 'long' ? 'slowly to fit' : 'quickly to fill'} the 40 seconds. Try another voice.`,
				{ cause: new Error(`Lines ${from + 1} to ${position} run ${seconds.toFixed(2)} s too ${problem}`) },
			);
		}
		takes.splice(shorter.position, 1, ...(await speaker([shorter.text])));
		schedule = scheduleTakes(lines, takes, funnel);
	}
	const { starts, durations } = schedule;
	return takes.map((take, position) => {
		const [startSec, seconds] = [itemAt(starts, position), itemAt(durations, position)];
		const spokenSeconds = Math.min(seconds, secondsAtPace(take, -MAX_PACE_PERCENT));
		const delay = position === 0 ? seconds - Math.max(spokenSeconds, leastSeconds(take.text)) : 0;
		return { take, startSec: roundSeconds(startSec + delay), endSec: roundSeconds(startSec + seconds), spokenSeconds };
	});
}
