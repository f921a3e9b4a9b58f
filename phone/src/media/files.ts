import { Directory, File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { serverUrl } from '../api/client';
import { Problem } from '../api/problem';
import type { Deliverable } from './deliverables';
import type { PickedFile } from './pick';

export async function attachFile(form: FormData, field: string, { uri, name, type }: PickedFile): Promise<void> {
	// React Native streams a part given in this shape from disk, though its types ask for a Blob.
	form.append(field, { uri, name, type } as unknown as Blob);
}

function download({ path, fileName }: Deliverable): Promise<File> {
	return File.downloadFileAsync(serverUrl(path), new File(Paths.cache, fileName), { idempotent: true }).catch(() => {
		throw new Problem('download', 'The download did not finish. Check your connection and try again.');
	});
}

/** Saves to a folder that the user picks. False when they pick none. */
export async function saveFile(deliverable: Deliverable): Promise<boolean> {
	const file = await download(deliverable);
	// The picker rejects when it is dismissed.
	const folder = await Directory.pickDirectoryAsync().catch(() => null);
	if (folder !== null) {
		await file.copy(folder, { overwrite: true });
	}
	return folder !== null;
}

/** Opens the share sheet. True when there is none, and the file was saved instead. */
export async function shareFile(deliverable: Deliverable): Promise<boolean> {
	if (!(await isAvailableAsync())) {
		return saveFile(deliverable);
	}
	const file = await download(deliverable);
	await shareAsync(file.uri, { mimeType: deliverable.mimeType });
	return false;
}
