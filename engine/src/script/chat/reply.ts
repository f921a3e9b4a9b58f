import { tidyText } from '@adstudio/contract';
import { jsonrepair } from 'jsonrepair';
import { z } from 'zod';
import { SLOT_NAMES, type Slots, slotsSchema } from './slots';

interface Reading {
	slots: Slots | null;
	/** What the model offered as copy, usable or not. */
	copy: string[];
	/** Why there are no slots. */
	problem: string;
}

const REASONING = 'think|thinking|thought|reasoning|analysis';
/** Some chat templates open the reasoning themselves, so that a reply holds only the closing tag. */
const CLOSED_REASONING = new RegExp(String.raw`^[\s\S]*[<[]/(?:${REASONING})[>\]]`, 'i');
const UNFINISHED_REASONING = new RegExp(String.raw`[<[](?:${REASONING})[>\]][\s\S]*`, 'i');
const FENCED_OBJECT = /```[a-z]*\s*(\{[^]*?)(?:```|$)/i;
const HEADING = /^ {0,3}#{1,6} .*$/gm;

function plainLine(text: string): string {
	return tidyText(text.replace(/[*`]|~~|(?<![a-z0-9])_+|_+(?![a-z0-9])|[\p{Extended_Pictographic}\uFE0F]/giu, ''))
		.replace(/^(?:#{1,6}|[->•]) /, '')
		.replace(/^["“](.*)["”]$/, '$1')
		.replaceAll('’', "'")
		.replace(/ ?(?:—| [–-] ) ?/g, ', ');
}

function parseObject(answer: string): unknown {
	const candidate = FENCED_OBJECT.exec(answer)?.[1] ?? answer;
	const [start, end] = [candidate.search(/\{\s*["'\w/]/), candidate.lastIndexOf('}')];
	try {
		return start < 0 ? null : JSON.parse(jsonrepair(candidate.slice(start, end > start ? end + 1 : undefined)));
	} catch {
		return null;
	}
}

/** Every string in a reply with the key that it stands under, however deeply the model nested it. */
function stringsIn(value: unknown, key = ''): [string, string][] {
	if (typeof value === 'string') {
		return [[key, plainLine(value)]];
	}
	const entries = z.record(z.string(), z.unknown()).safeParse(value).data ?? {};
	return Array.isArray(value)
		? value.flatMap(item => stringsIn(item, key))
		: Object.entries(entries).flatMap(([name, item]) => stringsIn(item, name));
}

/** Finds the script in a reply. Reasoning, headings, fences, chatter and emphasis are neither kept nor judged. */
export function readReply(content: string): Reading {
	const answer = content.replace(CLOSED_REASONING, '').replace(UNFINISHED_REASONING, '').replace(HEADING, '');
	const strings = stringsIn(parseObject(answer));
	const byKey = new Map(strings.map(([key, text]) => [key.replace(/[^a-z]/gi, '').toLowerCase(), text]));
	const parsed = slotsSchema.safeParse(
		Object.fromEntries(SLOT_NAMES.map(name => [name, byKey.get(name.toLowerCase())])),
	);
	if (parsed.success) {
		return { slots: parsed.data, copy: Object.values(parsed.data), problem: '' };
	}
	const fields = parsed.error.issues.map(issue => issue.path.join('')).join(', ');
	return {
		slots: null,
		copy: [...strings.map(([, text]) => text), plainLine(answer)],
		problem: `Reply with one JSON object. These fields were missing, empty or far too long: ${fields}.`,
	};
}
