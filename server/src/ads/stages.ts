import {
	type AdErrorCode,
	type AdStatus,
	type Stage,
	STAGE_CREDITS,
	STAGE_OF_ERROR,
	STAGES,
	STATUS_OF_STAGE,
} from '@adstudio/contract';
import type { AdWork } from '@adstudio/engine';

/** Where a run picks up. */
export function firstUnfinishedStage(work: AdWork, voiceEnabled: boolean): Stage {
	if (!work.script) {
		return 'script';
	}
	if (work.scenes.some(scene => !scene.drawn)) {
		return 'scenes';
	}
	return voiceEnabled && !work.voiceover ? 'voice' : 'render';
}

/** Only stages before the failed one, whose output is stored, stay charged. A failed render delivers nothing. */
export function creditsKeptAfterFailure(code: AdErrorCode, work: AdWork, voiceEnabled: boolean): number {
	const stops = [STAGE_OF_ERROR[code], firstUnfinishedStage(work, voiceEnabled)];
	const finished = STAGES.slice(
		0,
		STAGES.findIndex(stage => stops.includes(stage)),
	);
	return code === 'render' ? 0 : priceOf(finished, voiceEnabled);
}

/** The price of the stages after the one that is running; of all of them while the ad is queued. */
export function creditsNotStarted(status: AdStatus, voiceEnabled: boolean): number {
	return priceOf(STAGES.slice(STAGES.findIndex(stage => STATUS_OF_STAGE[stage] === status) + 1), voiceEnabled);
}

function priceOf(stages: Stage[], voiceEnabled: boolean): number {
	return stages.reduce((sum, stage) => sum + (stage === 'voice' && !voiceEnabled ? 0 : STAGE_CREDITS[stage]), 0);
}
