import { covers, type Patch } from '../field';
import type { TextLine } from './readLabel';

export function isOn(line: TextLine, patch: Patch): boolean {
	return shareOn(line, patch) > 0.5;
}

/** Whether a line that seems to belong to the product is not wholly inside its silhouette. */
export function losesText(lines: TextLine[], silhouette: Patch, margin: Patch): boolean {
	return lines.some(
		line => shareOn(line, silhouette) < 0.85 && (isOn(line, margin) || shareOn(line, silhouette) > 0.3),
	);
}

function shareOn({ spine }: TextLine, patch: Patch): number {
	return spine.filter(point => covers(patch, point)).length / spine.length;
}
