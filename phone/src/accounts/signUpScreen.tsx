import { signUpSchema } from '@adstudio/contract';
import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { retryOr } from '../api/problem';
import { ProblemBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { Column } from '../ui/layout';
import { useForm } from '../ui/useForm';
import { AuthScreen, EmailField, NewPasswordField } from './authScreen';
import { GoogleSignIn } from './googleSignIn';
import { authenticate } from './queries';

export function SignUpScreen() {
	const password = useRef<TextInput>(null);
	const form = useForm({
		schema: signUpSchema,
		initialValues: { email: '', password: '' },
		onSubmit: credentials => authenticate('signup', credentials),
	});
	return (
		<AuthScreen pushed title="Create your account" lead="Signing up is free. You pay for ads with credits.">
			<EmailField
				{...form.field('email')}
				returnKeyType="next"
				submitBehavior="submit"
				onSubmitEditing={() => password.current?.focus()}
			/>
			<NewPasswordField {...form.field('password')} ref={password} label="Password" onSubmitEditing={form.submit} />
			<ProblemBanner error={form.problem} />
			<Column gap="sm">
				<Button label={retryOr('Sign up', form.problem)} busy={form.isSubmitting} onPress={form.submit} />
				<GoogleSignIn />
			</Column>
		</AuthScreen>
	);
}
