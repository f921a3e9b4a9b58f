import type { AdBrief } from '../brief';
import { StageError } from '../errors';
import { itemAt } from '../lists';
import type { ProductReading } from '../product/types';
import type { EngineSettings } from '../settings';
import { chatWriter } from './chat/chatWriter';
import { composeDraft, placeProduct } from './composer';
import { restrictionNotices } from './restrictions';
import { screenInput } from './subject';
import type { Script } from './types';
import { validateDraft } from './validateDraft';
import type { Fault } from './validation/fault';
import type { Writer } from './writer';

const MAX_DRAFTS = 3;

interface ScriptRequest {
	brief: AdBrief;
	product: ProductReading;
	settings: EngineSettings;
	signal?: AbortSignal;
}

function isBreach({ kind }: Fault): boolean {
	return kind === 'compliance' || kind === 'grounding';
}

function failure(rejections: Fault[][]): StageError {
	const cause = new Error(rejections.map(faults => faults.map(fault => fault.message).join(' ')).join('\n'));
	if (rejections.every(faults => faults.some(isBreach))) {
		const { message } = itemAt(itemAt(rejections, -1).filter(isBreach), 0);
		return new StageError('compliance', `Three drafts in a row broke the ad rules. In the last, ${message}`, { cause });
	}
	return new StageError('script', 'The script writer gave no usable script in three tries. Try again.', { cause });
}

/** A script that passed the validator, from the operator's chat model if there is one and the composer otherwise. */
export async function writeScript({ brief, product, settings, signal }: ScriptRequest): Promise<Script> {
	const subject = screenInput(brief, product);
	const placement = await placeProduct(subject, settings);
	const compose = (attempt: number) => composeDraft(subject, placement, attempt);
	const url = settings.SCRIPT_MODEL_URL;
	const write: Writer = url
		? chatWriter(subject, compose(0).buyer, { url, model: settings.SCRIPT_MODEL, signal })
		: async earlier => ({ draft: compose(earlier.length), faults: [] });

	const rejections: Fault[][] = [];
	while (rejections.length < MAX_DRAFTS) {
		signal?.throwIfAborted();
		const { draft, faults: ownFaults } = await write(rejections);
		const faults = [...ownFaults, ...(draft ? validateDraft(draft, subject) : [])];
		if (draft && faults.length === 0) {
			const notices = [...subject.notices, ...placement.notices, ...restrictionNotices(subject, placement.kind)];
			return { ...draft, kind: placement.kind, shelf: placement.shelf.name, displayName: subject.displayName, notices };
		}
		rejections.push(faults);
	}
	throw failure(rejections);
}
