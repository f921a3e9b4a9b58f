import { logInSchema } from '@adstudio/contract';
import { router } from 'expo-router';
import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { retryOr } from '../api/problem';
import { canChooseServer } from '../api/serverAddress';
import { useSession } from '../api/session';
import { Banner, ProblemBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { Field } from '../ui/field';
import { Column } from '../ui/layout';
import { useForm } from '../ui/useForm';
import { AuthScreen, EmailField } from './authScreen';
import { GoogleSignIn } from './googleSignIn';
import { authenticate } from './queries';
import { ServerChoice } from './serverChoice';

export function SignInScreen() {
	const ended = useSession(state => state.ended);
	const password = useRef<TextInput>(null);
	const form = useForm({
		schema: logInSchema,
		initialValues: { email: '', password: '' },
		onSubmit: credentials => authenticate('login', credentials),
	});
	return (
		<AuthScreen title="Sign in to Ad Studio" lead="One product photo in. A 40-second TikTok ad out.">
			{ended === 'expired' && <Banner message="Your session has ended. Sign in again." />}
			{ended === 'deleted' && <Banner tone="good" message="Your account and its data have been deleted." />}
			<EmailField
				{...form.field('email')}
				returnKeyType="next"
				submitBehavior="submit"
				onSubmitEditing={() => password.current?.focus()}
			/>
			<Field
				{...form.field('password')}
				ref={password}
				label="Password"
				secret
				autoComplete="current-password"
				returnKeyType="go"
				onSubmitEditing={form.submit}
			/>
			<ProblemBanner error={form.problem} />
			<Column gap="sm">
				<Button label={retryOr('Sign in', form.problem)} busy={form.isSubmitting} onPress={form.submit} />
				<GoogleSignIn />
				<Button look="secondary" label="Create an account" onPress={() => router.push('/sign-up')} />
				<Button look="link" label="Forgot password?" onPress={() => router.push('/forgot-password')} />
			</Column>
			{canChooseServer && <ServerChoice />}
		</AuthScreen>
	);
}
