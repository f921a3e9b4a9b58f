import type { Ad } from '@adstudio/contract';
import { useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { useIsOnline } from '../connection';
import { formatCredits, formatMoment } from '../format';

import { IconButton } from '../ui/button';
import { Card, Section } from '../ui/layout';
import { Fact } from '../ui/rows';
import { Screen, ScrollScreen } from '../ui/screen';
import { Placard, StaleBanner, Unloaded } from '../ui/states';
import { describeKind, FUNNELS, STATUSES } from './adWords';
import { DeleteDialog } from './deleteDialog';
import { VideoDelivery } from './delivery';
import { Notices } from './notices';
import { Player } from './player';
import { Progress } from './progress';
import { isGone, useAd } from './queries';
import { Scenes } from './scenes';
import { Script } from './script';
import { Sound } from './sound';
import { usePlayback } from './usePlayback';

export function AdScreen() {
	const { id } = useLocalSearchParams<{ id: string }>();
	const query = useAd(id);
	if (query.data && !isGone(query.error)) {
		return <LoadedAd key={id} ad={query.data} query={query} />;
	}
	return (
		<Screen title="Ad" pushed>
			{isGone(query.error) ? (
				<Placard
					icon="film-outline"
					title="This ad isn’t here"
					message="It was deleted, or it belongs to another account."
				/>
			) : (
				<Unloaded query={query} />
			)}
		</Screen>
	);
}

function LoadedAd({ ad, query }: { ad: Ad; query: ReturnType<typeof useAd> }) {
	const isOnline = useIsOnline();
	const playback = usePlayback(ad);
	const scroll = useRef<ScrollView>(null);
	const [isDeleting, setDeleting] = useState(false);
	const isReady = ad.status === 'ready';
	function playFrom(seconds: number) {
		scroll.current?.scrollTo({ y: 0 });
		playback.playFrom(seconds);
	}
	return (
		<ScrollScreen
			pushed
			title={ad.productName}
			subtitle={`${STATUSES[ad.status].label} · ${describeKind(ad)}`}
			accessory={
				<IconButton icon="trash-outline" label="Delete ad" disabled={!isOnline} onPress={() => setDeleting(true)} />
			}
			footer={isReady && <VideoDelivery ad={ad} />}
			scrollRef={scroll}
			onRefresh={query.refetch}
		>
			<StaleBanner query={query} />
			{isReady && <Player ad={ad} playback={playback} />}
			<Progress ad={ad} />
			<Notices ad={ad} />
			{isReady && <Sound ad={ad} />}
			<Scenes ad={ad} />
			<Script ad={ad} player={playback.player} onPlayFrom={playFrom} />
			<About ad={ad} />
			{isDeleting && <DeleteDialog ad={ad} onClose={() => setDeleting(false)} />}
		</ScrollScreen>
	);
}

function About({ ad }: { ad: Ad }) {
	const facts = {
		Product: ad.productName,
		'The buyer becomes': ad.identity,
		Packaging: ad.product?.packaging,
		Colors: ad.product?.colorway.join(', '),
		Label: ad.product?.labelText,
		Reference: ad.referenceText,
		Audience: `${FUNNELS[ad.funnel].name} (${ad.funnel})`,
		Charged: formatCredits(ad.creditsCharged),
		Created: formatMoment(ad.createdAt),
	};
	return (
		<Section title="About this ad">
			<Card gap="sm">
				{Object.entries(facts).map(([name, value]) => (value ? <Fact key={name} name={name} value={value} /> : null))}
			</Card>
		</Section>
	);
}
