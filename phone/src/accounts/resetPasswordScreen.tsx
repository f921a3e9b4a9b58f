import { confirmResetSchema } from '@adstudio/contract';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { retryOr } from '../api/problem';
import { ProblemBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { Field, VERBATIM } from '../ui/field';
import { showToast } from '../ui/toast';
import { useForm } from '../ui/useForm';
import { AuthScreen, NewPasswordField } from './authScreen';
import { authenticate } from './queries';

export function ResetPasswordScreen() {
	const { token = '' } = useLocalSearchParams<{ token?: string }>();
	const [isDone, setDone] = useState(false);
	const form = useForm({
		schema: confirmResetSchema,
		initialValues: { token, password: '' },
		onSubmit: async data => {
			await authenticate('reset/confirm', data);
			showToast('Password changed');
			setDone(true);
		},
	});
	if (isDone) {
		return <Redirect href="/" />;
	}
	return (
		<AuthScreen pushed title="Set a new password" lead="This signs you out on every other device.">
			<Field {...form.field('token')} label="Code from the email" autoComplete="one-time-code" {...VERBATIM} />
			<NewPasswordField {...form.field('password')} label="New password" onSubmitEditing={form.submit} />
			<ProblemBanner error={form.problem} />
			<Button label={retryOr('Save and sign in', form.problem)} busy={form.isSubmitting} onPress={form.submit} />
		</AuthScreen>
	);
}
