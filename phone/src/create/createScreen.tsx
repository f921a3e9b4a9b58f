import {
	adPrice,
	beatRanges,
	funnelSchema,
	MAX_NAME_CHARACTERS,
	MAX_REFERENCE_CHARACTERS,
	TRIGGER_SECONDS,
} from '@adstudio/contract';
import { router, useNavigation } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { FUNNELS } from '../ads/adWords';
import { BeatTimeline } from '../ads/beatTimeline';
import { createAd } from '../ads/queries';
import { refreshCredits } from '../api/queryClient';
import { useFreshCredits } from '../billing/queries';
import { feel } from '../haptics';
import { usePreferences } from '../preferences';
import { Button } from '../ui/button';
import { Choices } from '../ui/choices';
import { Field } from '../ui/field';
import { Card, Group, Section } from '../ui/layout';
import { SwitchRow } from '../ui/rows';
import { ScrollScreen } from '../ui/screen';
import { useForm } from '../ui/useForm';
import { Hint } from '../ui/words';
import { VoiceKeyNote } from '../voice/voiceKeyNote';
import { VoicePicker } from '../voice/voicePicker';
import { SILENT_NOTE } from '../voice/voiceWords';
import { adFormSchema, BLANK_DRAFT, isBlank, type AdFormValues } from './adForm';
import { Checkout } from './checkout';
import { keepDraft, sendDraft, useDraft } from './draft';
import { PhotoField } from './photoField';

const FUNNEL_OPTIONS = funnelSchema.options.map(funnel => ({
	value: funnel,
	label: FUNNELS[funnel].name,
	detail: funnel,
}));

function savedValues(): AdFormValues {
	const { voiceEnabled, voiceId } = usePreferences.getState();
	return { ...useDraft.getState(), voiceEnabled, voiceId };
}

export function CreateScreen() {
	const navigation = useNavigation();
	const scroll = useRef<ScrollView>(null);
	const [initialValues] = useState(savedValues);
	const [uploaded, setUploaded] = useState(0);
	const form = useForm({
		schema: adFormSchema,
		initialValues,
		onSubmit: async ({ image, ...fields }) => {
			const sending = sendDraft([fields, image?.uri], key => createAd(fields, image, { key, onProgress: setUploaded }));
			const ad = await sending.finally(() => void refreshCredits());
			keepDraft(BLANK_DRAFT);
			feel('success');
			// Someone who went back during the upload finds the ad in their list.
			if (navigation.isFocused()) {
				router.replace(`/ads/${ad.id}`);
			}
		},
	});
	const { values, refusals } = form;
	const { funnel, voiceEnabled, voiceId } = values;

	useFreshCredits();
	useEffect(() => keepDraft(values), [values]);
	useEffect(() => void usePreferences.setState({ voiceEnabled, voiceId }), [voiceEnabled, voiceId]);
	// Every field that can be wrong is at the top, and the button is at the bottom.
	useEffect(() => {
		if (refusals > 0) {
			scroll.current?.scrollTo({ y: 0 });
		}
	}, [refusals]);

	return (
		<ScrollScreen
			pushed
			title="New ad"
			scrollRef={scroll}
			accessory={
				!isBlank(values) && (
					<Button
						look="link"
						label="Clear"
						disabled={form.isSubmitting}
						onPress={() => form.reset({ ...values, ...BLANK_DRAFT })}
					/>
				)
			}
			footer={
				<Checkout
					credits={adPrice(voiceEnabled)}
					problem={form.problem}
					isSubmitting={form.isSubmitting}
					uploaded={uploaded}
					onConfirm={form.submit}
				/>
			}
		>
			<PhotoField value={values.image} error={form.errorOf('image')} onChange={photo => form.set('image', photo)} />
			<Field
				{...form.field('productName')}
				label="Product name"
				placeholder="As it should be said in the ad"
				limit={MAX_NAME_CHARACTERS}
				autoCapitalize="words"
				returnKeyType="done"
			/>
			<Field
				{...form.field('referenceText')}
				label="Reference"
				placeholder="What it is, who it’s for, how it feels"
				hint="Optional with a photo. The script claims only what you give it."
				limit={MAX_REFERENCE_CHARACTERS}
				multiline
			/>
			<Section title="Funnel stage">
				<Choices
					label="Funnel stage"
					options={FUNNEL_OPTIONS}
					value={funnel}
					onChange={picked => form.set('funnel', picked)}
				/>
				<Card gap="xs">
					<BeatTimeline beats={beatRanges(funnel)} triggers={[...TRIGGER_SECONDS]} />
					<Hint>{FUNNELS[funnel].purpose}</Hint>
				</Card>
			</Section>
			<Section title="Sound">
				<Group>
					<SwitchRow
						icon={voiceEnabled ? 'mic-outline' : 'mic-off-outline'}
						title="Voiceover"
						detail={
							voiceEnabled
								? `A voice runs the whole ad, with captions in step. Off, it costs ${adPrice(false)}.`
								: `Silent, with large captions that carry the script. On, it costs ${adPrice(true)}.`
						}
						value={voiceEnabled}
						onChange={isOn => form.set('voiceEnabled', isOn)}
					/>
				</Group>
				{voiceEnabled && <VoicePicker value={voiceId} onChange={picked => form.set('voiceId', picked)} />}
				{voiceEnabled ? <VoiceKeyNote /> : <Hint>{SILENT_NOTE}</Hint>}
				<Hint>You can switch the voiceover after the ad is made, and keep both versions.</Hint>
			</Section>
		</ScrollScreen>
	);
}
