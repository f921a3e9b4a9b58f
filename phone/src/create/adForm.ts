import { adFieldsSchema, NO_SOURCE_MESSAGE, tidyText, type Funnel, type VoiceId } from '@adstudio/contract';
import { z } from 'zod';
import type { PickedFile } from '../media/pick';

export interface AdDraft {
	image: PickedFile | null;
	productName: string;
	referenceText: string;
	funnel: Funnel;
}

export interface AdFormValues extends AdDraft {
	voiceEnabled: boolean;
	voiceId: VoiceId;
}

export const BLANK_DRAFT: AdDraft = { image: null, productName: '', referenceText: '', funnel: 'TOF' };

export const adFormSchema = adFieldsSchema
	.extend({ image: z.custom<PickedFile | null>() })
	.refine(({ image, referenceText }) => image !== null || tidyText(referenceText) !== '', {
		path: ['image'],
		error: NO_SOURCE_MESSAGE,
	});

export function isBlank({ image, productName, referenceText }: AdDraft): boolean {
	return image === null && productName === '' && referenceText === '';
}
