import { requestResetSchema } from '@adstudio/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { send } from '../api/client';
import { retryOr } from '../api/problem';
import { Banner, ProblemBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { Column } from '../ui/layout';
import { useForm } from '../ui/useForm';
import { AuthScreen, EmailField } from './authScreen';

export function ForgotPasswordScreen() {
	const [sentTo, setSentTo] = useState<string | null>(null);
	const form = useForm({
		schema: requestResetSchema,
		initialValues: { email: '' },
		onSubmit: async data => {
			setSentTo(null);
			await send('POST /auth/reset', { data });
			setSentTo(data.email);
		},
	});
	return (
		<AuthScreen pushed title="Forgot your password?" lead="We’ll email you a link to set a new one.">
			<EmailField {...form.field('email')} returnKeyType="send" onSubmitEditing={form.submit} />
			<ProblemBanner error={form.problem} />
			{sentTo !== null && (
				<Banner
					tone="good"
					title="Check your email"
					message={`If ${sentTo} has an account, a link is on its way. It works once, for an hour.`}
				/>
			)}
			<Column gap="sm">
				<Button
					label={retryOr(sentTo === null ? 'Send reset link' : 'Send again', form.problem)}
					busy={form.isSubmitting}
					onPress={form.submit}
				/>
				<Button look="link" label="I have a code" onPress={() => router.push('/reset-password')} />
			</Column>
		</AuthScreen>
	);
}
