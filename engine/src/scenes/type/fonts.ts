import { readFileSync } from 'node:fs';
import { GlobalFonts } from '@napi-rs/canvas';
import { builtFile } from '../../builtFiles';
import { type Face, FALLBACK_FACES } from './faces';

const coverage = new Map<Face, Set<number>>();
const registered = new Set<Face>();

function has(face: Face, character: string): boolean {
	let codePoints = coverage.get(face);
	if (!codePoints) {
		codePoints = new Set(JSON.parse(readFileSync(builtFile(`fonts/${face}.json`), 'utf8')) as number[]);
		coverage.set(face, codePoints);
	}
	return codePoints.has(character.codePointAt(0) ?? 0);
}

function familyOf(face: Face): string {
	const family = `adstudio-${face}`;
	if (!registered.has(face)) {
		GlobalFonts.registerFromPath(builtFile(`fonts/${face}.font`), family);
		registered.add(face);
	}
	return `"${family}"`;
}

interface DrawableText {
	/** The text less any character that no font has, which would draw as an empty box. */
	text: string;
	/** A font family list for the canvas. */
	families: string;
}

/** One accented letter in another design looks broken, so the whole text changes face. */
export function faceFor(text: string, wanted: Face): Face {
	return text.match(/\p{Script=Latin}/gu)?.some(letter => !has(wanted, letter)) ? 'noto' : wanted;
}

export function drawableText(text: string, face: Face): DrawableText {
	const preferred = [faceFor(text, face), ...FALLBACK_FACES];
	const used = new Set<Face | undefined>([preferred[0]]);
	const kept = [...text].filter(character => {
		const owner = preferred.find(candidate => has(candidate, character));
		used.add(owner);
		return owner;
	});
	const families = [...new Set(preferred)].filter(candidate => used.has(candidate)).map(familyOf);
	return { text: kept.join('').replace(/ +/g, ' ').trim(), families: families.join(', ') };
}
