import { ledgerEntrySchema, pageOf, type BillingState, type Plan, type PriceList } from '@adstudio/contract';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useMe, useServerConfig } from '../accounts/queries';
import { ask } from '../api/client';
import { paging, queryClient, queryKeys, refreshCredits } from '../api/queryClient';
import type { BillingService } from './billingService';
import { localBilling } from './localBilling';
import { useOpenTopups, type OpenTopup } from './openTopups';

const billing: BillingService = localBilling;
const historyPageSchema = pageOf(ledgerEntrySchema);

export function useBilling() {
	return useQuery({ queryKey: queryKeys.billing, queryFn: () => billing.getPlan() });
}

/** For screens that show a balance, which the portal, a renewal or an admin may have changed meanwhile. */
export function useFreshCredits(): void {
	useFocusEffect(
		useCallback(
			() => void queryClient.invalidateQueries({ queryKey: queryKeys.credits }, { cancelRefetch: false }),
			[],
		),
	);
}

export function useCreditHistory() {
	return useInfiniteQuery({
		...paging,
		queryKey: queryKeys.history,
		queryFn: ({ pageParam }) => ask('GET /me/ledger', historyPageSchema, { params: { cursor: pageParam } }),
	});
}

/** Null until known, and where the operator sells nothing. */
export function usePrices(): PriceList | null {
	const config = useServerConfig().data;
	return config?.billing === 'local' ? config.prices : null;
}

function usePurchase<Order>(buy: (order: Order) => Promise<BillingState>) {
	return useMutation({
		mutationKey: queryKeys.purchase,
		mutationFn: buy,
		onSuccess: state => queryClient.setQueryData(queryKeys.billing, state),
		// A repeated key gets the balance as it was at the first answer, and a time-out gets none.
		onSettled: () => void refreshCredits(),
	});
}

export function useBuyTopup() {
	return usePurchase((packs: number) => billing.buyTopup(packs));
}

export function useChoosePlan() {
	return usePurchase((plan: Plan) => billing.choosePlan(plan));
}

export function useOpenPortal() {
	return useMutation({ mutationFn: () => billing.openPortal() });
}

export function useOpenTopup(): OpenTopup | undefined {
	const userId = useMe().data?.id;
	return useOpenTopups(topups => (userId === undefined ? undefined : topups[userId]));
}
