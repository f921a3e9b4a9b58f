import { http, serverUrl } from '../api/client';
import type { Deliverable } from './deliverables';
import type { PickedFile } from './pick';

export async function attachFile(form: FormData, field: string, { uri, name, blob }: PickedFile): Promise<void> {
	form.append(field, blob ?? (await (await fetch(uri)).blob()), name);
}

export async function saveFile({ path, fileName }: Deliverable): Promise<boolean> {
	const link = document.createElement('a');
	link.href = serverUrl(path);
	link.download = fileName;
	link.click();
	return true;
}

/** Few desktop browsers can share a file, and the rest download it. */
export async function shareFile(deliverable: Deliverable): Promise<boolean> {
	const { path, fileName, mimeType } = deliverable;
	if (!navigator.canShare?.({ files: [new File([], fileName, { type: mimeType })] })) {
		return saveFile(deliverable);
	}
	const { data } = await http.get<Blob>(path, { responseType: 'blob', timeout: 0 });
	try {
		await navigator.share({ files: [new File([data], fileName, { type: mimeType })] });
		return false;
	} catch (error) {
		// A slow download outlasts the tap that allowed sharing.
		const isDismissed = error instanceof DOMException && error.name === 'AbortError';
		return isDismissed ? false : saveFile(deliverable);
	}
}
