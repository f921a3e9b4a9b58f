import { SCENE_RETAKE_CREDITS, SCENE_SECONDS, type Ad } from '@adstudio/contract';
import { useState } from 'react';
import { SpendSheet } from '../billing/spendSheet';
import { useIsOnline } from '../connection';
import { formatCredits, formatSeconds } from '../format';

import { Group, Section } from '../ui/layout';
import { ActionRow } from '../ui/rows';
import { ChangeBanner } from './changeBanner';
import { ClipSheet } from './clipSheet';
import { Notices } from './notices';
import { regenerateScene, removeClip } from './queries';
import { SceneCarousel } from './sceneCarousel';

export function Scenes({ ad }: { ad: Ad }) {
	const isOnline = useIsOnline();
	const [picked, setPicked] = useState(1);
	const [sheet, setSheet] = useState<'regenerate' | 'clip' | 'restore' | null>(null);
	const scene = ad.scenes.find(({ index }) => index === picked);
	if (!scene) {
		return null;
	}
	const isReady = ad.status === 'ready';
	const isLocked = !isOnline || ad.change !== null;
	const hasClip = scene.backdrop === 'creator';
	function close() {
		setSheet(null);
	}
	return (
		<Section title="Six scenes">
			<SceneCarousel
				scenes={ad.scenes}
				picked={picked}
				caption={`Scene ${picked} · ${formatSeconds((picked - 1) * SCENE_SECONDS, picked * SCENE_SECONDS)}`}
				busyIndex={ad.change?.sceneIndex ?? null}
				onPick={setPicked}
			/>
			<ChangeBanner ad={ad} kinds={['scene', 'clip']} />
			{isReady && (
				<Group>
					<ActionRow
						icon="refresh-outline"
						title="Regenerate this scene"
						detail={formatCredits(SCENE_RETAKE_CREDITS)}
						disabled={isLocked}
						onPress={() => setSheet('regenerate')}
					/>
					<ActionRow
						icon="videocam-outline"
						title={hasClip ? 'Use another clip' : 'Use my own clip'}
						detail={`Free. ${scene.filmingTip}`}
						disabled={isLocked}
						onPress={() => setSheet('clip')}
					/>
					{hasClip && (
						<ActionRow
							icon="arrow-undo-outline"
							title="Remove my clip"
							detail="Free"
							disabled={isLocked}
							onPress={() => setSheet('restore')}
						/>
					)}
				</Group>
			)}
			<Notices ad={ad} place="scenes" />
			{sheet === 'regenerate' && (
				<SpendSheet
					title={`Regenerate scene ${picked}`}
					message={`You get a new take of this scene${hasClip ? ' in place of your clip' : ''}. The other five and the script stay as they are. If it fails, the credits come back.`}
					credits={SCENE_RETAKE_CREDITS}
					action="Regenerate"
					onConfirm={key => regenerateScene(ad.id, picked, key)}
					onClose={close}
				/>
			)}
			{sheet === 'restore' && (
				<SpendSheet
					title={`Remove your clip from scene ${picked}`}
					message="The generated scene comes back."
					credits={0}
					action="Remove clip"
					onConfirm={() => removeClip(ad.id, picked)}
					onClose={close}
				/>
			)}
			{sheet === 'clip' && <ClipSheet adId={ad.id} scene={scene} onClose={close} />}
		</Section>
	);
}
