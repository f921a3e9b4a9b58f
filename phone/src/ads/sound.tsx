import { VOICES, type Ad } from '@adstudio/contract';
import { useState } from 'react';
import { SpendSheet } from '../billing/spendSheet';
import { useIsOnline } from '../connection';
import { formatCredits } from '../format';
import { usePreferences } from '../preferences';

import { Button } from '../ui/button';
import { Group, Section } from '../ui/layout';
import { SwitchRow } from '../ui/rows';
import { VoiceKeyNote } from '../voice/voiceKeyNote';
import { VoicePicker } from '../voice/voicePicker';

import { ChangeBanner } from './changeBanner';
import { SubtitlesRow } from './delivery';
import { Notices } from './notices';
import { switchVoice } from './queries';

/** Fixed when the sheet opens, so that it holds still while the ad changes under it. */
interface Switch {
	enabled: boolean;
	credits: number;
	platformVoice: boolean;
}

export function Sound({ ad }: { ad: Ad }) {
	const isOnline = useIsOnline();
	const [asked, setAsked] = useState<Switch | null>(null);
	const isLocked = !isOnline || ad.change !== null;
	const price = ad.voiceSwitchCredits === 0 ? 'free' : formatCredits(ad.voiceSwitchCredits);
	const detail = ad.voiceEnabled
		? `Spoken by ${VOICES[ad.voiceId].name}. The silent version is ${price}`
		: `Silent, with captions. Switching it on is ${price}`;
	function ask(platformVoice: boolean) {
		setAsked({ enabled: !ad.voiceEnabled, credits: ad.voiceSwitchCredits, platformVoice });
	}
	return (
		<Section title="Voice and captions">
			<Group>
				<SwitchRow
					icon={ad.voiceEnabled ? 'mic-outline' : 'mic-off-outline'}
					title="Voiceover"
					detail={detail}
					value={ad.voiceEnabled}
					disabled={isLocked}
					onChange={() => ask(false)}
				/>
				<SubtitlesRow ad={ad} />
			</Group>
			<ChangeBanner
				ad={ad}
				kinds={['voice']}
				remedy={
					ad.failedChange?.errorCode === 'voice_key' && (
						<Button look="secondary" label="Use the platform voice" disabled={isLocked} onPress={() => ask(true)} />
					)
				}
			/>
			<Notices ad={ad} place="sound" />
			{asked && <SwitchSheet adId={ad.id} {...asked} onClose={() => setAsked(null)} />}
		</Section>
	);
}

function SwitchSheet({
	adId,
	enabled,
	credits,
	platformVoice,
	onClose,
}: Switch & { adId: string; onClose: () => void }) {
	const voiceId = usePreferences(state => state.voiceId);
	const isNewRecording = enabled && credits > 0;
	const request = isNewRecording ? { enabled, voiceId, platformVoice } : { enabled, platformVoice };
	const onMessage = isNewRecording
		? 'The scenes stay the same. You keep both versions, and switching between them is then free.'
		: 'The voiceover you already made comes back.';
	return (
		<SpendSheet
			title={enabled ? 'Switch the voiceover on' : 'Switch the voiceover off'}
			message={
				enabled
					? onMessage
					: 'You get a silent version, with every word on screen. The voiceover is kept, so switching back is free too.'
			}
			credits={credits}
			action={enabled ? 'Switch on' : 'Switch off'}
			choice={request}
			onConfirm={key => switchVoice(adId, request, key)}
			onClose={onClose}
		>
			{isNewRecording && (
				<VoicePicker value={voiceId} onChange={picked => usePreferences.setState({ voiceId: picked })} />
			)}
			{isNewRecording && !platformVoice && <VoiceKeyNote />}
		</SpendSheet>
	);
}
