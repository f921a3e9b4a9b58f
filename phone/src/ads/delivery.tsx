import type { Ad } from '@adstudio/contract';
import { useMutation } from '@tanstack/react-query';
import { Problem, toProblem } from '../api/problem';
import { useIsOnline } from '../connection';
import { deliverableOf, type Deliverable, type DeliverableKind } from '../media/deliverables';
import { saveFile, shareFile } from '../media/files';
import { ProblemBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { Pair } from '../ui/layout';
import { ActionRow } from '../ui/rows';
import { showToast } from '../ui/toast';
import { fetchFreshAd } from './queries';

function useDelivery(ad: Ad, kind: DeliverableKind, deliver: (file: Deliverable) => Promise<boolean>) {
	return useMutation({
		mutationFn: async () => {
			// The path on screen may have expired.
			const file = deliverableOf(await fetchFreshAd(ad.id), kind);
			if (file === null) {
				throw new Problem('no_file', 'That file is not ready yet.');
			}
			if (await deliver(file)) {
				showToast(kind === 'video' ? 'Video downloaded' : 'Captions downloaded');
			}
		},
	});
}

export function VideoDelivery({ ad }: { ad: Ad }) {
	const isOnline = useIsOnline();
	const save = useDelivery(ad, 'video', saveFile);
	const share = useDelivery(ad, 'video', shareFile);
	return (
		<>
			<ProblemBanner error={save.submittedAt > share.submittedAt ? save.error : share.error} />
			<Pair>
				<Button
					look="secondary"
					icon="download-outline"
					label="Download"
					busy={save.isPending}
					disabled={!isOnline}
					onPress={() => save.mutate()}
				/>
				<Button
					icon="share-outline"
					label="Share"
					busy={share.isPending}
					disabled={!isOnline}
					onPress={() => share.mutate()}
				/>
			</Pair>
		</>
	);
}

export function SubtitlesRow({ ad }: { ad: Ad }) {
	const isOnline = useIsOnline();
	const save = useDelivery(ad, 'subtitles', saveFile);
	return (
		<ActionRow
			icon="text-outline"
			title="Download captions (SRT)"
			detail={save.error ? toProblem(save.error).message : 'Timed to this version of the ad'}
			tone={save.error ? 'danger' : undefined}
			busy={save.isPending}
			disabled={!isOnline}
			onPress={() => save.mutate()}
		/>
	);
}
