import { saveVoiceKeySchema, voiceKeySchema, voiceKeyTestSchema, type Me } from '@adstudio/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { refreshMe, useServerConfig } from '../accounts/queries';
import { ask, send } from '../api/client';
import { retryOr } from '../api/problem';
import { queryClient, queryKeys } from '../api/queryClient';
import { useIsOnline } from '../connection';
import { formatMoment } from '../format';
import { Banner, ProblemBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Field } from '../ui/field';
import { Icon } from '../ui/icon';
import { Card, Column, Pair, Row, Section } from '../ui/layout';
import { showToast } from '../ui/toast';
import { useForm } from '../ui/useForm';
import { Hint, Words } from '../ui/words';
import { NO_VOICE_SERVICE } from '../voice/voiceWords';

function showKey(voiceKey: Me['voiceKey']): void {
	queryClient.setQueryData<Me>(queryKeys.me, me => me && { ...me, voiceKey });
}

export function VoiceKeySection({ voiceKey }: { voiceKey: Me['voiceKey'] }) {
	const config = useServerConfig().data;
	return (
		<Section title="Your own voice key">
			<Card>{voiceKey ? <SavedKey {...voiceKey} /> : <KeyForm />}</Card>
			{config?.hasVoiceService === false && <Banner message={NO_VOICE_SERVICE} />}
			<Hint>
				With a key, voiceovers are made through your own voice account. It is stored encrypted, used only for your ads,
				and never shown again.
			</Hint>
		</Section>
	);
}

function KeyForm() {
	const isOnline = useIsOnline();
	const form = useForm({
		schema: saveVoiceKeySchema,
		initialValues: { key: '' },
		onSubmit: async data => {
			showKey(await ask('PUT /voice-key', voiceKeySchema, { data }));
			showToast('Key saved');
		},
	});
	return (
		<>
			<Field
				{...form.field('key')}
				label="Voice key"
				placeholder="Paste your API key"
				secret
				autoComplete="off"
				returnKeyType="done"
				onSubmitEditing={form.submit}
			/>
			<ProblemBanner error={form.problem} />
			<Button
				look="secondary"
				label={retryOr('Save key', form.problem)}
				busy={form.isSubmitting}
				disabled={!isOnline}
				onPress={form.submit}
			/>
		</>
	);
}

function SavedKey({ last4, verifiedAt }: NonNullable<Me['voiceKey']>) {
	const isOnline = useIsOnline();
	const [isRemoving, setRemoving] = useState(false);
	const test = useMutation({
		mutationFn: () => ask('POST /voice-key/test', voiceKeyTestSchema),
		onSuccess: () => void refreshMe(),
	});
	const remove = useMutation({ mutationFn: () => send('DELETE /voice-key'), onSuccess: () => showKey(null) });
	return (
		<>
			<Row gap="md">
				<Icon name="key-outline" tone="accent" />
				<Column grow gap="none">
					<Words kind="strong" aria-label={`Key ending in ${last4}`}>
						•••• •••• {last4}
					</Words>
					<Hint>{verifiedAt === null ? 'Not verified' : `Verified: ${formatMoment(verifiedAt)}`}</Hint>
				</Column>
			</Row>
			{test.data && (
				<Banner
					tone={test.data.ok ? 'good' : 'danger'}
					message={test.data.message ?? (test.data.ok ? 'The key works.' : 'The key was refused.')}
				/>
			)}
			<ProblemBanner error={test.error} />
			<Pair>
				<Button
					look="secondary"
					label="Test"
					busy={test.isPending}
					disabled={!isOnline}
					onPress={() => test.mutate()}
				/>
				<Button look="danger" label="Remove" disabled={!isOnline} onPress={() => setRemoving(true)} />
			</Pair>
			{isRemoving && (
				<Dialog
					title="Remove this key?"
					message="New voiceovers will use the platform voice."
					action="Remove"
					busy={remove.isPending}
					error={remove.error}
					onConfirm={() => remove.mutate()}
					onClose={() => setRemoving(false)}
				/>
			)}
		</>
	);
}
