import { type Ad, fileStem } from '@adstudio/contract';

export interface Deliverable {
	path: string;
	fileName: string;
	mimeType: string;
}

const KINDS = {
	video: { field: 'videoPath', extension: 'mp4', mimeType: 'video/mp4' },
	subtitles: { field: 'subtitlesPath', extension: 'srt', mimeType: 'application/x-subrip' },
} as const;
export type DeliverableKind = keyof typeof KINDS;

/** Named after the product, the version and the ad, so that saving one file never replaces another ad's. */
export function deliverableOf(ad: Ad, kind: DeliverableKind): Deliverable | null {
	const { field, extension, mimeType } = KINDS[kind];
	const path = ad[field];
	const stem = fileStem(ad.productName.toLowerCase());
	const version = ad.voiceEnabled ? 'voiced' : 'silent';
	return path === null ? null : { path, mimeType, fileName: `${stem}-${version}-${ad.id.slice(-6)}.${extension}` };
}

/** The part of a signed path that names the file, and stays the same when the signature is renewed. */
export function mediaIdentity(path: string): string {
	return path.replace(/\?.*/, '');
}
