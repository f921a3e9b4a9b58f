import { adPrice } from '@adstudio/contract';
import { router } from 'expo-router';
import { refreshMe, useMe } from '../accounts/queries';
import { useAdList } from '../ads/queries';
import { queryKeys, refreshCredits, reloadList } from '../api/queryClient';
import { BalanceCard } from '../billing/balanceCard';
import { useIsShort } from '../billing/cost';
import { useBilling, useFreshCredits, usePrices } from '../billing/queries';
import { OpenTopupBanner } from '../billing/topup';
import { useIsOnline } from '../connection';
import { Button } from '../ui/button';
import { Card, Section } from '../ui/layout';
import { PagedList } from '../ui/pagedList';
import { Screen } from '../ui/screen';
import { Placard, Unloaded } from '../ui/states';
import { AdRow } from './adRow';

function refreshStudio() {
	return Promise.all([reloadList(queryKeys.adList), refreshCredits(), refreshMe()]);
}

export function StudioScreen() {
	const isOnline = useIsOnline();
	const me = useMe().data;
	const billing = useBilling();
	const ads = useAdList();
	const prices = usePrices();
	const isShort = useIsShort(adPrice(true));
	useFreshCredits();
	if (!billing.data && !ads.data) {
		return (
			<Screen title="Studio">
				<Unloaded query={{ ...ads, refetch: refreshStudio }} />
			</Screen>
		);
	}
	return (
		<Screen title="Studio" subtitle={me?.email}>
			<PagedList
				query={ads}
				renderItem={ad => <AdRow ad={ad} />}
				onRefresh={refreshStudio}
				empty={
					<Placard
						icon="film-outline"
						title="No ads yet — create your first"
						message="One product photo becomes a 40-second TikTok ad, with its script, scenes and voiceover."
					/>
				}
				header={
					<>
						<OpenTopupBanner />
						{billing.data ? (
							<BalanceCard
								billing={billing.data}
								action={
									isShort &&
									prices && <Button look="link" label="Get credits" onPress={() => router.navigate('/billing')} />
								}
							/>
						) : (
							<Card>
								<Unloaded query={billing} />
							</Card>
						)}
						<Button label="New ad" icon="add" disabled={!isOnline} onPress={() => router.push('/create')} />
						<Section title="Your ads" />
					</>
				}
			/>
		</Screen>
	);
}
