import { adSummarySchema, billingStateSchema, meSchema, pageOf, serverConfigSchema } from '@adstudio/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { hashKey, type InfiniteData } from '@tanstack/react-query';
import { z } from 'zod';
import { firstPages, queryClient, queryKeys } from './queryClient';

const KEPT_PAGES = 10;

const adPagesSchema = z.object({
	pages: z.array(pageOf(adSummarySchema)),
	pageParams: z.array(z.string().nullish()),
});

/** What Studio needs to open with no connection. */
const KEPT = [
	{ queryKey: queryKeys.config, schema: serverConfigSchema },
	{ queryKey: queryKeys.me, schema: meSchema },
	{ queryKey: queryKeys.billing, schema: billingStateSchema },
	{ queryKey: queryKeys.adList, schema: adPagesSchema },
].map(entry => ({ ...entry, hash: hashKey(entry.queryKey), name: `cache.${entry.queryKey.join('.')}` }));

export async function restoreOfflineCache(): Promise<void> {
	// An entry that no longer parses is skipped, and the next answer replaces it.
	await Promise.allSettled(
		KEPT.map(async ({ queryKey, schema, name }) => {
			const data = schema.parse(JSON.parse((await AsyncStorage.getItem(name)) ?? 'null'));
			queryClient.setQueryData(queryKey, data, { updatedAt: 0 });
		}),
	);
}

export function keepOfflineCache(): void {
	queryClient.getQueryCache().subscribe(event => {
		const entry = KEPT.find(({ hash }) => hash === event.query.queryHash);
		if (entry && event.type === 'updated' && event.action.type === 'success') {
			const data: unknown = event.query.state.data;
			const kept = entry.queryKey === queryKeys.adList ? firstPages(data as InfiniteData<unknown>, KEPT_PAGES) : data;
			// A full disk costs only the offline copy.
			AsyncStorage.setItem(entry.name, JSON.stringify(kept)).catch(() => undefined);
		}
	});
}

export async function clearCachedData(): Promise<void> {
	queryClient.clear();
	await AsyncStorage.multiRemove(KEPT.map(({ name }) => name));
}
