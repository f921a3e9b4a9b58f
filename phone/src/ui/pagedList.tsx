import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Page } from '../api/queryClient';
import { space } from '../theme';
import { Column } from './layout';
import { useScrollProps } from './screen';
import { Spinner, StaleBanner, Unloaded } from './states';

function Gap() {
	return <View style={styles.gap} />;
}

/** A windowed list that loads its next page near the end, with its loading, empty and error states. */
export function PagedList<Item extends { id: string }>({
	query,
	renderItem,
	header,
	empty,
	onRefresh,
}: {
	query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
	renderItem: (item: Item) => ReactElement;
	header?: ReactNode;
	empty: ReactElement;
	onRefresh: () => Promise<unknown>;
}) {
	const scrollProps = useScrollProps(onRefresh);
	const items = useMemo(() => query.data?.pages.flatMap(page => page.items) ?? [], [query.data]);
	function loadMore() {
		if (query.hasNextPage && !query.isFetchingNextPage) {
			void query.fetchNextPage();
		}
	}
	const footer = query.isFetchNextPageError ? (
		<Unloaded query={{ ...query, refetch: loadMore }} />
	) : (
		query.isFetchingNextPage && <Spinner />
	);
	return (
		<FlatList
			{...scrollProps}
			data={items}
			keyExtractor={item => item.id}
			renderItem={({ item }) => renderItem(item)}
			ItemSeparatorComponent={Gap}
			ListHeaderComponent={
				<Column style={styles.header}>
					{!query.isFetchNextPageError && <StaleBanner query={query} />}
					{header}
				</Column>
			}
			ListEmptyComponent={query.data ? empty : <Unloaded query={query} />}
			ListFooterComponent={<>{footer}</>}
			onEndReached={query.isFetchNextPageError ? undefined : loadMore}
			onEndReachedThreshold={1.5}
			windowSize={9}
		/>
	);
}

const styles = StyleSheet.create({
	gap: { height: space.sm },
	header: { marginBottom: space.sm },
});
