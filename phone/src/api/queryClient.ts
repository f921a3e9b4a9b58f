import { QueryClient, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import { toProblem } from './problem';

export const queryKeys = {
	config: ['config'],
	me: ['me'],
	credits: ['credits'],
	billing: ['credits', 'billing'],
	history: ['credits', 'history'],
	purchase: ['purchase'],
	adList: ['adList'],
	ad: (id: string) => ['ad', id],
	console: ['console'],
} as const;

export const queryClient = new QueryClient({
	defaultOptions: {
		queries: {
			staleTime: 5000,
			// A dropped connection gets one quiet second try. A time-out has kept the user waiting long enough.
			retry: (failures, error) => failures < 1 && toProblem(error).code === 'unreachable',
		},
		// A mutation that waited for the network would spend credits long after the tap.
		mutations: { networkMode: 'always' },
	},
});

export function refreshCredits(): Promise<void> {
	return queryClient.invalidateQueries({ queryKey: queryKeys.credits });
}

export interface Page<Item> {
	items: Item[];
	next: string | null;
}

export const paging = {
	initialPageParam: undefined as string | undefined,
	getNextPageParam: (page: { next: string | null }) => page.next,
};

export function firstPages<Data>(data: InfiniteData<Data>, count: number): InfiniteData<Data> {
	return { pages: data.pages.slice(0, count), pageParams: data.pageParams.slice(0, count) };
}

/** Reloads a list from the top, with one request however far it was scrolled. */
export function reloadList(queryKey: QueryKey): Promise<void> {
	queryClient.setQueriesData<InfiniteData<unknown>>({ queryKey }, data => data && firstPages(data, 1));
	return queryClient.invalidateQueries({ queryKey });
}
