import { MAX_CLIP_BYTES, MAX_CLIP_SECONDS, MIN_CLIP_SECONDS } from '@adstudio/contract';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Problem } from '../api/problem';
import { formatMegabytes } from '../format';
import { conversionFor } from './photoRules';

type Source = 'camera' | 'gallery';

export interface PickedFile {
	uri: string;
	name: string;
	type: string;
	/** The bytes, where a browser has them. */
	blob?: Blob;
}

export const ACCESS_DENIED = 'access_denied';
export const CLIP_LIMITS = `MP4 or MOV, ${MIN_CLIP_SECONDS} to ${MAX_CLIP_SECONDS} seconds, up to ${formatMegabytes(MAX_CLIP_BYTES)}.`;

const SOURCES = {
	camera: {
		name: 'Camera',
		ask: () => ImagePicker.requestCameraPermissionsAsync(),
		open: ImagePicker.launchCameraAsync,
	},
	gallery: {
		name: 'Photo',
		ask: () => ImagePicker.requestMediaLibraryPermissionsAsync(),
		open: ImagePicker.launchImageLibraryAsync,
	},
};

/** Asks for access at first use. Null when the user picks nothing. */
async function pickAsset(source: Source, options: ImagePicker.ImagePickerOptions, unreadable: Problem) {
	const { name, ask, open } = SOURCES[source];
	if (!(await ask()).granted) {
		throw new Problem(ACCESS_DENIED, `${name} access is off for this app.`);
	}
	const result = await open(options).catch(() => Promise.reject(unreadable));
	return result.assets?.[0] ?? null;
}

/** A photo that the server will take: HEIC and oversized ones are converted here. */
export async function pickPhoto(source: Source): Promise<PickedFile | null> {
	const unreadable = new Problem('bad_photo', 'That could not be opened as a photo. Use a JPEG or PNG.');
	const asset = await pickAsset(source, { mediaTypes: 'images', quality: 1 }, unreadable);
	if (asset === null) {
		return null;
	}
	if (asset.file && asset.width === 0) {
		throw unreadable;
	}
	const conversion = conversionFor(asset);
	if (conversion === null) {
		return { uri: asset.uri, name: 'photo', type: asset.mimeType ?? 'image/jpeg', blob: asset.file };
	}
	try {
		const photo = ImageManipulator.manipulate(asset.uri);
		const rendered = await (conversion.size ? photo.resize(conversion.size) : photo).renderAsync();
		const { uri } = await rendered.saveAsync({
			format: conversion.format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
			compress: 0.9,
		});
		return { uri, name: 'photo', type: `image/${conversion.format}` };
	} catch {
		throw unreadable;
	}
}

export async function pickClip(source: Source): Promise<PickedFile | null> {
	const unreadable = new Problem('bad_clip', `That could not be opened as a video. Use ${CLIP_LIMITS}`);
	// Without the download, iOS refuses a clip that it has moved to iCloud.
	const asset = await pickAsset(
		source,
		{ mediaTypes: 'videos', videoMaxDuration: MAX_CLIP_SECONDS, shouldDownloadFromNetwork: true },
		unreadable,
	);
	if (asset === null) {
		return null;
	}
	if ((asset.fileSize ?? 0) > MAX_CLIP_BYTES) {
		throw new Problem('clip_too_large', `That clip is over ${formatMegabytes(MAX_CLIP_BYTES)}. Trim it and try again.`);
	}
	return { uri: asset.uri, name: 'clip', type: asset.mimeType ?? 'video/mp4', blob: asset.file };
}
