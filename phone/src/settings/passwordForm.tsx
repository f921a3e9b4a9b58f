import { changePasswordSchema, logInSchema } from '@adstudio/contract';
import { NewPasswordField } from '../accounts/authScreen';
import { refreshMe } from '../accounts/queries';
import { send } from '../api/client';
import { retryOr } from '../api/problem';
import { ProblemBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { Field } from '../ui/field';
import { useCloseSheet } from '../ui/sheet';
import { showToast } from '../ui/toast';
import { useForm } from '../ui/useForm';
import { Hint } from '../ui/words';

const withCurrentSchema = changePasswordSchema.extend({ currentPassword: logInSchema.shape.password });
const firstPasswordSchema = changePasswordSchema.pick({ password: true });

export function PasswordForm({ hasPassword }: { hasPassword: boolean }) {
	const close = useCloseSheet();
	const form = useForm({
		schema: hasPassword ? withCurrentSchema : firstPasswordSchema,
		initialValues: { currentPassword: '', password: '' },
		onSubmit: async data => {
			await send('POST /auth/password', { data });
			void refreshMe();
			showToast('Password saved');
			close();
		},
	});
	return (
		<>
			{hasPassword && (
				<Field {...form.field('currentPassword')} label="Current password" secret autoComplete="current-password" />
			)}
			<NewPasswordField {...form.field('password')} label="New password" onSubmitEditing={form.submit} />
			<ProblemBanner error={form.problem} />
			<Button label={retryOr('Save password', form.problem)} busy={form.isSubmitting} onPress={form.submit} />
			<Hint centered>This signs you out on every other device.</Hint>
		</>
	);
}
