import {
	adjustmentSchema,
	consoleLedgerEntrySchema,
	consoleUserSchema,
	metricsSchema,
	pageOf,
} from '@adstudio/contract';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { ask } from '../api/client';
import { paging, queryClient, queryKeys, refreshCredits } from '../api/queryClient';

const userPageSchema = pageOf(consoleUserSchema);
const ledgerPageSchema = pageOf(consoleLedgerEntrySchema);

export type Adjustment = 'grant' | 'revoke';

export function refreshConsole(): Promise<void> {
	return queryClient.invalidateQueries({ queryKey: queryKeys.console });
}

export function useMetrics() {
	return useQuery({
		queryKey: [...queryKeys.console, 'metrics'],
		queryFn: () => ask('GET /console/metrics', metricsSchema),
	});
}

export function useUsers(search: string) {
	return useInfiniteQuery({
		...paging,
		queryKey: [...queryKeys.console, 'users', search],
		queryFn: ({ pageParam }) =>
			ask('GET /console/users', userPageSchema, { params: { search: search || undefined, cursor: pageParam } }),
		placeholderData: keepPreviousData,
	});
}

export function useUser(id: string) {
	return useQuery({
		queryKey: [...queryKeys.console, 'user', id],
		queryFn: () => ask(`GET /console/users/${encodeURIComponent(id)}`, consoleUserSchema),
	});
}

/** One user's credit changes, or everyone's. */
export function useLedger(userId?: string) {
	return useInfiniteQuery({
		...paging,
		queryKey: [...queryKeys.console, 'ledger', userId],
		queryFn: ({ pageParam }) => ask('GET /console/ledger', ledgerPageSchema, { params: { userId, cursor: pageParam } }),
	});
}

/** Resolves to the amount that was really moved. */
export async function adjustCredits(
	userId: string,
	adjustment: Adjustment,
	data: { amount: number; reason: string },
	key: string,
): Promise<number> {
	const { amount } = await ask(`POST /console/users/${userId}/${adjustment}`, adjustmentSchema, { key, data });
	void refreshConsole();
	void refreshCredits();
	return amount;
}

export async function setRole(userId: string, role: 'creator' | 'admin'): Promise<void> {
	await ask(`PUT /console/users/${userId}/role`, consoleUserSchema, { data: { role } });
	void refreshConsole();
}
