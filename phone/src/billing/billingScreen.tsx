import type { BillingState } from '@adstudio/contract';
import { useState } from 'react';
import { useServerConfig } from '../accounts/queries';
import { queryKeys, refreshCredits, reloadList } from '../api/queryClient';
import { useIsOnline } from '../connection';
import { Banner, ProblemBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { Group, Section } from '../ui/layout';
import { PagedList } from '../ui/pagedList';
import { ActionRow } from '../ui/rows';
import { Screen } from '../ui/screen';
import { Unloaded } from '../ui/states';
import { Hint } from '../ui/words';
import { BalanceCard } from './balanceCard';
import { ASK_AN_ADMIN } from './cost';
import { LedgerRow } from './ledgerRow';
import { Plans } from './plans';
import { useBilling, useCreditHistory, useFreshCredits, useOpenPortal } from './queries';
import { NO_MONEY_NOTE, OpenTopupBanner, TopupSheet } from './topup';

export function BillingScreen({ pushed = false }: { pushed?: boolean }) {
	const billing = useBilling();
	const history = useCreditHistory();
	useFreshCredits();
	return (
		<Screen title="Billing" pushed={pushed}>
			{billing.data ? (
				<PagedList
					query={history}
					renderItem={entry => <LedgerRow entry={entry} />}
					onRefresh={() => Promise.all([reloadList(queryKeys.history), refreshCredits()])}
					empty={<Hint>Every credit you buy, spend or get back will be listed here.</Hint>}
					header={
						<>
							<OpenTopupBanner />
							<BalanceCard billing={billing.data} />
							<Shop billing={billing.data} />
							<Section title="History" />
						</>
					}
				/>
			) : (
				<Unloaded query={{ ...billing, refetch: refreshCredits }} />
			)}
		</Screen>
	);
}

/** Billing above a form that is short of credits. Going back finds the form as it was. */
export function PushedBillingScreen() {
	return <BillingScreen pushed />;
}

function Shop({ billing }: { billing: BillingState }) {
	const isOnline = useIsOnline();
	const config = useServerConfig();
	const portal = useOpenPortal();
	const [isBuying, setBuying] = useState(false);
	if (!config.data) {
		return <Unloaded query={config} />;
	}
	if (config.data.billing === 'off') {
		return <Banner tone="accent" message={ASK_AN_ADMIN} />;
	}
	return (
		<>
			<Button label="Buy top-up" icon="add" disabled={!isOnline} onPress={() => setBuying(true)} />
			<Section title="Monthly plans">
				<Plans subscription={billing.plan} prices={config.data.prices} />
				<Group>
					<ActionRow
						icon="receipt-outline"
						title="Open billing portal"
						detail="Switch, cancel or resume, and see payments"
						disabled={!isOnline}
						busy={portal.isPending}
						onPress={() => portal.mutate()}
					/>
				</Group>
				<ProblemBanner error={portal.error} />
				<Hint>{NO_MONEY_NOTE}</Hint>
			</Section>
			{isBuying && <TopupSheet onClose={() => setBuying(false)} />}
		</>
	);
}
