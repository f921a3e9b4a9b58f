import type { Ad } from '@adstudio/contract';
import { useMutation } from '@tanstack/react-query';
import { useKeyedSender } from '../api/useKeyedSender';
import { Dialog } from '../ui/dialog';
import { goBack } from '../ui/screen';
import { showToast } from '../ui/toast';
import { isBeingMade } from './adWords';
import { deleteAd } from './queries';

function refundNote(ad: Ad): string {
	if (isBeingMade(ad)) {
		return 'Work on it stops, and steps that haven’t started are refunded.';
	}
	return ad.change ? 'Only the change in progress is refunded.' : 'Credits already spent on it are not refunded.';
}

export function DeleteDialog({ ad, onClose }: { ad: Ad; onClose: () => void }) {
	const sendOnce = useKeyedSender();
	const remove = useMutation({ mutationFn: () => sendOnce(ad.id, key => deleteAd(ad.id, key)) });
	function leave() {
		onClose();
		showToast('Ad deleted');
		goBack();
	}
	return (
		<Dialog
			title="Delete this ad?"
			message={`Its video, script and photo go for good. ${refundNote(ad)}`}
			action="Delete"
			busy={remove.isPending}
			error={remove.error}
			onConfirm={() => remove.mutate(undefined, { onSuccess: leave })}
			onClose={onClose}
		/>
	);
}
