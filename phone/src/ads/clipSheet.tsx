import { SCENE_SECONDS, type Scene } from '@adstudio/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { toProblem } from '../api/problem';
import { useIsOnline } from '../connection';
import { CLIP_LIMITS, pickClip, type PickedFile } from '../media/pick';
import { PickProblem } from '../media/pickProblem';
import { ProblemBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { Meter } from '../ui/figure';
import { Column, Pair } from '../ui/layout';
import { Sheet, useCloseSheet } from '../ui/sheet';
import { Hint, Words } from '../ui/words';
import { putClip } from './queries';

export function ClipSheet({ adId, scene, onClose }: { adId: string; scene: Scene; onClose: () => void }) {
	return (
		<Sheet title={`Your clip for scene ${scene.index}`} onClose={onClose}>
			<ClipForm adId={adId} scene={scene} />
		</Sheet>
	);
}

function ClipForm({ adId, scene }: { adId: string; scene: Scene }) {
	const close = useCloseSheet();
	const isOnline = useIsOnline();
	const [sent, setSent] = useState(0);
	const put = useMutation({
		mutationFn: (clip: PickedFile) => putClip(adId, scene.index, clip, setSent),
		onSuccess: close,
	});
	const pick = useMutation({
		mutationFn: pickClip,
		onMutate: () => put.reset(),
		onSuccess: clip => clip && put.mutate(clip),
	});
	return (
		<>
			<Words>{scene.filmingTip}</Words>
			<Hint>
				Hold the phone upright and film about {Math.round(SCENE_SECONDS)} seconds. The ad’s type and captions go over
				it, and its sound is dropped. {CLIP_LIMITS}
			</Hint>
			<PickProblem error={pick.error} otherwise="Allow it to add a clip." />
			<ProblemBanner error={put.error} />
			{put.isError && toProblem(put.error).isUnsettled && (
				<Button label="Retry" disabled={!isOnline} onPress={() => put.mutate(put.variables)} />
			)}
			{put.isPending || put.isSuccess ? (
				<Column gap="sm">
					<Meter label="Upload" fraction={sent} />
					<Hint aria-live="polite">{sent < 1 ? 'Uploading your clip…' : 'Checking your clip…'}</Hint>
				</Column>
			) : (
				<Pair>
					<Button
						look="secondary"
						icon="videocam-outline"
						label="Film it"
						disabled={!isOnline}
						onPress={() => pick.mutate('camera')}
					/>
					<Button
						look="secondary"
						icon="images-outline"
						label="Gallery"
						disabled={!isOnline}
						onPress={() => pick.mutate('gallery')}
					/>
				</Pair>
			)}
		</>
	);
}
