import type { Ad } from '@adstudio/contract';
import { useState } from 'react';
import { SpendSheet } from '../billing/spendSheet';
import { useIsOnline } from '../connection';
import { formatCredits } from '../format';
import { Button } from '../ui/button';
import { Card, Column, Divider } from '../ui/layout';
import { Fact } from '../ui/rows';
import { Hint, Words } from '../ui/words';
import { isBeingMade, STATUSES } from './adWords';
import { retryAd } from './queries';
import { Stepper } from './stepper';

/** The stepper, with what is happening now, or why the ad failed and what a retry costs. */
export function Progress({ ad }: { ad: Ad }) {
	const isOnline = useIsOnline();
	const [retry, setRetry] = useState<{ credits: number; platformVoice: boolean } | null>(null);
	const { failure } = ad;
	const isKeyAtFault = ad.errorCode === 'voice_key';
	return (
		<Card gap="card">
			<Stepper ad={ad} />
			{isBeingMade(ad) && (
				<Column gap="none" aria-live="polite">
					<Words kind="strong" centered>
						{STATUSES[ad.status].activity}…
					</Words>
					<Hint centered>It carries on if you leave the app.</Hint>
				</Column>
			)}
			{failure && (
				<>
					<Divider />
					<Column gap="xs" role="alert">
						<Words kind="heading" tone="danger">
							This ad didn’t finish
						</Words>
						<Words>{failure.message}</Words>
					</Column>
					<Column gap="sm">
						<Fact name="Refunded" value={formatCredits(failure.creditsRefunded)} tone="good" />
						{ad.creditsCharged > 0 && <Fact name="Kept for finished steps" value={formatCredits(ad.creditsCharged)} />}
						<Fact name="Retry costs" value={formatCredits(failure.retryCredits)} />
					</Column>
					<Column gap="sm">
						{isKeyAtFault && (
							<Button
								label="Retry with the platform voice"
								disabled={!isOnline}
								onPress={() => setRetry({ credits: failure.retryCredits, platformVoice: true })}
							/>
						)}
						<Button
							look={isKeyAtFault ? 'secondary' : 'primary'}
							label={isKeyAtFault ? 'Retry with my key' : 'Retry'}
							disabled={!isOnline}
							onPress={() => setRetry({ credits: failure.retryCredits, platformVoice: false })}
						/>
					</Column>
				</>
			)}
			{retry && (
				<SpendSheet
					title={retry.platformVoice ? 'Retry with the platform voice' : 'Retry this ad'}
					message="It picks up where it stopped and reuses the finished steps. However many tries it takes, you pay the ad’s price once."
					credits={retry.credits}
					action="Try again"
					onConfirm={key => retryAd(ad.id, retry.platformVoice, key)}
					onClose={() => setRetry(null)}
				/>
			)}
		</Card>
	);
}
