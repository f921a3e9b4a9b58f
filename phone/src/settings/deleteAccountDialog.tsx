import { deleteAccountSchema } from '@adstudio/contract';
import { send } from '../api/client';
import { endSession } from '../api/session';
import { Dialog } from '../ui/dialog';
import { Field, VERBATIM } from '../ui/field';
import { useForm } from '../ui/useForm';

export function DeleteAccountDialog({ onClose }: { onClose: () => void }) {
	const form = useForm({
		schema: deleteAccountSchema,
		initialValues: { confirmation: '' },
		onSubmit: async data => {
			await send('DELETE /me', { data });
			await endSession('deleted');
		},
	});
	return (
		<Dialog
			title="Delete your account?"
			message="Your plan is canceled and your credits are lost. Your ads, media, voice key and personal data are erased. This cannot be undone."
			action="Delete"
			busy={form.isSubmitting}
			error={form.problem}
			onConfirm={form.submit}
			onClose={onClose}
		>
			<Field {...form.field('confirmation')} label="Type DELETE to confirm" {...VERBATIM} autoCapitalize="characters" />
		</Dialog>
	);
}
