import type { AdSummary } from '@adstudio/contract';
import { router } from 'expo-router';
import { memo, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { describeKind, isBeingMade, STATUSES } from '../ads/adWords';
import { isGone, showInList, useAd } from '../ads/queries';
import { queryKeys, reloadList } from '../api/queryClient';
import { formatMoment } from '../format';
import { Thumbnail } from '../media/thumbnail';
import { cardSurface, radii, space, tones } from '../theme';
import { Badge } from '../ui/badge';
import { Column } from '../ui/layout';
import { Touchable } from '../ui/touchable';
import { Hint, Words } from '../ui/words';

const LIST_POLL_MS = 3000;

/** Polls one unfinished ad, whose answers update its row. */
function Watcher({ id }: { id: string }) {
	const { data, error } = useAd(id, LIST_POLL_MS);
	const wasDeleted = isGone(error);
	// A page that was loading when the ad finished brings its old state back.
	useEffect(() => data && showInList(data), [data]);
	useEffect(() => {
		if (wasDeleted) {
			void reloadList(queryKeys.adList);
		}
	}, [wasDeleted]);
	return null;
}

export const AdRow = memo(function AdRow({ ad }: { ad: AdSummary }) {
	const { label, tone } = STATUSES[ad.status];
	return (
		<Touchable
			role="link"
			onPress={() => router.push(`/ads/${ad.id}`)}
			style={[styles.row, ad.status === 'failed' && styles.needsAction]}
		>
			<Thumbnail path={ad.thumbnailPath} style={styles.thumbnail} />
			<Column grow gap="none">
				<Words kind="strong" numberOfLines={1}>
					{ad.productName}
				</Words>
				<Hint numberOfLines={1}>{describeKind(ad)}</Hint>
				<Hint numberOfLines={1}>{formatMoment(ad.createdAt)}</Hint>
			</Column>
			<Badge label={label} tone={tone} />
			{isBeingMade(ad) && <Watcher id={ad.id} />}
		</Touchable>
	);
});

const styles = StyleSheet.create({
	row: {
		...cardSurface,
		flexDirection: 'row',
		alignItems: 'center',
		gap: space.md,
		padding: space.sm,
		paddingRight: space.card,
	},
	needsAction: { borderLeftWidth: 3, borderLeftColor: tones.danger, paddingLeft: space.sm - 2 },
	thumbnail: { width: 48, height: 72, borderRadius: radii.badge },
});
