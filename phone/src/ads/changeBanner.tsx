import type { Ad, AdChange } from '@adstudio/contract';
import type { ReactNode } from 'react';
import { formatCredits } from '../format';
import { Banner } from '../ui/banner';
import { describeChange } from './adWords';

/** News of an edit to a ready ad, shown beside the controls that asked for it. */
export function ChangeBanner({ ad, kinds, remedy }: { ad: Ad; kinds: AdChange['kind'][]; remedy?: ReactNode }) {
	const { change, failedChange } = ad;
	if (change && kinds.includes(change.kind)) {
		return (
			<Banner
				busy
				tone="accent"
				title={describeChange(change)}
				message="The present video plays until the new one is ready."
			/>
		);
	}
	if (failedChange && kinds.includes(failedChange.kind)) {
		const refund =
			failedChange.creditsRefunded > 0 ? `${formatCredits(failedChange.creditsRefunded)} came back, and your` : 'Your';
		return (
			<Banner
				tone="danger"
				title={`${describeChange(failedChange)} failed`}
				message={`${failedChange.message} ${refund} ad is as it was.`}
			>
				{remedy}
			</Banner>
		);
	}
	return null;
}
