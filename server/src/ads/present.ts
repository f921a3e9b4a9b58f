import { type Ad, adPrice, type AdSummary, STAGE_CREDITS } from '@adstudio/contract';
import { type AdWork, describeAd, type Version } from '@adstudio/engine';
import type { Context } from '../context';
import { type AdRow, ads } from '../db/schema';
import { signedPath } from '../media/signing';
import { creditsCharged } from './charges';

export const SUMMARY_COLUMNS = {
	id: ads.id,
	position: ads.position,
	productName: ads.productName,
	funnel: ads.funnel,
	voiceEnabled: ads.voiceEnabled,
	status: ads.status,
	errorCode: ads.errorCode,
	planCharged: ads.planCharged,
	topupCharged: ads.topupCharged,
	thumbnail: ads.thumbnail,
	createdAt: ads.createdAt,
	updatedAt: ads.updatedAt,
};

export function versionOf(isVoiced: boolean): Version {
	return isVoiced ? 'voiced' : 'silent';
}

/** The columns that put `work` on show. */
export function showing(work: AdWork) {
	return { work, thumbnail: work.scenes[0]?.drawn?.thumbnail ?? work.brief.photo };
}

/** Only making the audio costs anything, and it is made once. */
export function voiceSwitchCredits(ad: AdRow): number {
	return ad.voiceEnabled || ad.work.voiceover ? 0 : STAGE_CREDITS.voice;
}

export function retryCredits(ad: AdRow): number {
	return adPrice(ad.voiceEnabled) - creditsCharged(ad);
}

export function presentSummary(context: Context, ad: Pick<AdRow, keyof typeof SUMMARY_COLUMNS>): AdSummary {
	return {
		id: ad.id,
		productName: ad.productName,
		funnel: ad.funnel,
		voiceEnabled: ad.voiceEnabled,
		status: ad.status,
		errorCode: ad.errorCode,
		creditsCharged: creditsCharged(ad),
		thumbnailPath: ad.thumbnail && signedPath(context, ad.id, ad.thumbnail),
		createdAt: ad.createdAt.toISOString(),
		updatedAt: ad.updatedAt.toISOString(),
	};
}

export function presentAd(context: Context, ad: AdRow): Ad {
	const content = describeAd(ad.work, versionOf(ad.voiceEnabled), name => signedPath(context, ad.id, name));
	return {
		...presentSummary(context, ad),
		...content,
		scenes: content.scenes.map(scene =>
			ad.errorCode === 'scenes' && scene.status === 'pending' ? { ...scene, status: 'failed' } : scene,
		),
		userId: ad.userId,
		referenceText: ad.work.brief.referenceText,
		voiceId: ad.voiceId,
		failure: ad.failure && { ...ad.failure, retryCredits: retryCredits(ad) },
		change: ad.change && { kind: ad.change.kind, sceneIndex: ad.change.sceneIndex },
		failedChange: ad.failedChange,
		voiceSwitchCredits: voiceSwitchCredits(ad),
	};
}
