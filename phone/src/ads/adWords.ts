import type { Ad, AdChange, AdStatus, AdSummary, Beat, Funnel, Line, Stage } from '@adstudio/contract';
import { STAGE_OF_ERROR, STAGES, STATUS_OF_STAGE, TRIGGER_SECONDS } from '@adstudio/contract';
import type { Tone } from '../theme';

export const FUNNELS: Record<Funnel, { name: string; purpose: string }> = {
	TOF: { name: 'Cold', purpose: 'For people who have never heard of it. Most time goes to who they could become.' },
	MOF: { name: 'Warm', purpose: 'For people who have seen it before. Most time goes to reasons to trust it.' },
	BOF: { name: 'Close', purpose: 'For people about to buy. Most time goes to trust, urgency and the call to act.' },
};

export const STATUSES: Record<AdStatus, { label: string; tone: Tone; activity: string }> = {
	queued: { label: 'Queued', tone: 'waiting', activity: 'Waiting for its turn' },
	scripting: { label: 'Script', tone: 'accent', activity: 'Writing the script' },
	scenes: { label: 'Scenes', tone: 'accent', activity: 'Making six scenes' },
	voicing: { label: 'Voice', tone: 'accent', activity: 'Recording the voiceover' },
	rendering: { label: 'Render', tone: 'accent', activity: 'Rendering the video' },
	ready: { label: 'Ready', tone: 'good', activity: 'Ready to post' },
	failed: { label: 'Failed', tone: 'danger', activity: 'Stopped' },
};

export function isBeingMade({ status }: Pick<AdSummary, 'status'>): boolean {
	return status !== 'ready' && status !== 'failed';
}

export function describeKind({ funnel, voiceEnabled }: Pick<AdSummary, 'funnel' | 'voiceEnabled'>): string {
	return `${funnel} · ${voiceEnabled ? 'Voiceover' : 'Captions only'}`;
}

export function describeChange({ kind, sceneIndex }: AdChange): string {
	return {
		scene: `Regenerating scene ${sceneIndex}`,
		clip: `Changing the footage of scene ${sceneIndex}`,
		voice: 'Switching the voiceover',
	}[kind];
}

export type StepState = 'waiting' | 'running' | 'done' | 'failed' | 'skipped';

export function stepsOf(ad: Pick<Ad, 'status' | 'errorCode' | 'voiceEnabled'>): { stage: Stage; state: StepState }[] {
	const hasFailed = ad.status === 'failed';
	const status = hasFailed ? STATUS_OF_STAGE[STAGE_OF_ERROR[ad.errorCode ?? 'script']] : ad.status;
	const reached = ad.status === 'ready' ? STAGES.length : STAGES.findIndex(stage => STATUS_OF_STAGE[stage] === status);
	function stateOf(stage: Stage, position: number): StepState {
		if (position === reached) {
			return hasFailed ? 'failed' : 'running';
		}
		if (stage === 'voice' && !ad.voiceEnabled) {
			return 'skipped';
		}
		return position < reached ? 'done' : 'waiting';
	}
	return STAGES.map((stage, position) => ({ stage, state: stateOf(stage, position) }));
}

/** When the click triggers really fall, or their marks until there is a script. */
export function triggerTimes(lines: Line[]): number[] {
	const spoken = lines.filter(line => line.roles.includes('trigger')).map(line => line.startSec);
	return spoken.length > 0 ? spoken : [...TRIGGER_SECONDS];
}

export function isWithin(seconds: number, range: Pick<Beat, 'startSec' | 'endSec'>): boolean {
	return seconds >= range.startSec && seconds < range.endSec;
}
