import {
	adSchema,
	adSummarySchema,
	pageOf,
	type Ad,
	type AdFields,
	type AdSummary,
	type VoiceId,
} from '@adstudio/contract';
import { useInfiniteQuery, useQuery, type InfiniteData } from '@tanstack/react-query';
import { ask, send, upload, type Upload } from '../api/client';
import { toProblem } from '../api/problem';
import { paging, queryClient, queryKeys, refreshCredits, reloadList, type Page } from '../api/queryClient';
import { attachFile } from '../media/files';
import type { PickedFile } from '../media/pick';
import { isBeingMade } from './adWords';

const POLL_MS = 1000;
const CLIP_CHECK_MS = 180_000;
const adPageSchema = pageOf(adSummarySchema);

type AdList = InfiniteData<Page<AdSummary>>;

export function useAdList() {
	return useInfiniteQuery({
		...paging,
		queryKey: queryKeys.adList,
		queryFn: ({ pageParam }) => ask('GET /ads', adPageSchema, { params: { cursor: pageParam } }),
	});
}

/** Edits the loaded pages in place, so that one ad's news does not refetch a long list. */
function editList(edit: (ads: AdSummary[]) => AdSummary[]): void {
	queryClient.setQueryData<AdList>(
		queryKeys.adList,
		list => list && { ...list, pages: list.pages.map(page => ({ ...page, items: edit(page.items) })) },
	);
}

export function showInList(ad: Ad): void {
	const isBehind = (listed: AdSummary) => listed.id === ad.id && listed.updatedAt < ad.updatedAt;
	// Any write marks the list as fresh, so it is left alone unless there is news.
	if (queryClient.getQueryData<AdList>(queryKeys.adList)?.pages.some(page => page.items.some(isBehind))) {
		editList(ads => ads.map(listed => (isBehind(listed) ? adSummarySchema.parse(ad) : listed)));
	}
}

/** Passes an ad's news on to the list, and to the balance when its charge has moved. */
function spreadNews(ad: Ad): Ad {
	if (queryClient.getQueryData<Ad>(queryKeys.ad(ad.id))?.creditsCharged !== ad.creditsCharged) {
		void refreshCredits();
	}
	showInList(ad);
	return ad;
}

async function store(answer: Promise<Ad>): Promise<Ad> {
	const ad = await answer;
	// A poll that left before this answer would bring back the state before it.
	await queryClient.cancelQueries({ queryKey: queryKeys.ad(ad.id) });
	queryClient.setQueryData(queryKeys.ad(ad.id), spreadNews(ad));
	return ad;
}

function adQuery(id: string) {
	return {
		queryKey: queryKeys.ad(id),
		queryFn: async () => spreadNews(await ask(`GET /ads/${encodeURIComponent(id)}`, adSchema)),
	};
}

export function isGone(error: unknown): boolean {
	return error !== null && toProblem(error).status === 404;
}

/** Polls while the server is working on the ad. */
export function useAd(id: string, pollMs = POLL_MS) {
	return useQuery({
		...adQuery(id),
		refetchInterval: ({ state: { data, error } }) =>
			data && (isBeingMade(data) || data.change) && !isGone(error) ? pollMs : false,
	});
}

/** The ad with media paths that are good now. */
export function fetchFreshAd(id: string): Promise<Ad> {
	return queryClient.fetchQuery({ ...adQuery(id), staleTime: 0, networkMode: 'always' });
}

export async function createAd(fields: AdFields, photo: PickedFile | null, sending: Omit<Upload, 'form'>): Promise<Ad> {
	const form = new FormData();
	for (const [name, value] of Object.entries(fields)) {
		form.append(name, String(value));
	}
	if (photo) {
		await attachFile(form, 'image', photo);
	}
	try {
		return await store(upload('POST /ads', adSchema, { ...sending, form }));
	} finally {
		void reloadList(queryKeys.adList);
	}
}

export function retryAd(id: string, platformVoice: boolean, key: string): Promise<Ad> {
	return store(ask(`POST /ads/${id}/retry`, adSchema, { key, data: { platformVoice } }));
}

export function regenerateScene(id: string, index: number, key: string): Promise<Ad> {
	return store(ask(`POST /ads/${id}/scenes/${index}/regenerate`, adSchema, { key }));
}

export function switchVoice(
	id: string,
	data: { enabled: boolean; voiceId?: VoiceId; platformVoice?: boolean },
	key: string,
): Promise<Ad> {
	return store(ask(`PUT /ads/${id}/voice`, adSchema, { key, data }));
}

export async function putClip(
	id: string,
	index: number,
	clip: PickedFile,
	onProgress: Upload['onProgress'],
): Promise<Ad> {
	const form = new FormData();
	await attachFile(form, 'clip', clip);
	return store(
		upload(`PUT /ads/${id}/scenes/${index}/clip`, adSchema, { form, onProgress, processingMs: CLIP_CHECK_MS }),
	);
}

export function removeClip(id: string, index: number): Promise<Ad> {
	return store(ask(`DELETE /ads/${id}/scenes/${index}/clip`, adSchema));
}

export async function deleteAd(id: string, key: string): Promise<void> {
	await send(`DELETE /ads/${id}`, { key });
	editList(ads => ads.filter(listed => listed.id !== id));
	void queryClient.invalidateQueries({ queryKey: queryKeys.ad(id), refetchType: 'none' });
	void refreshCredits();
}
