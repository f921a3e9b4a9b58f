// A hairdryer or the like: where it points, and how it lies when it is put down.
import { grown } from '../../geometry';
import { itemAt } from '../../lists';
import { boundsOf, centreOf, turn } from '../../product/boxes';
import type { Cutout } from '../../product/types';
import { crownOf, type Subject } from './subject';

export type Side = 'left' | 'right';

/** As a share of the width. */
const LEAST_OVERHANG = 0.04;

/** The side to which a tool juts out past its handle, which is its lower half. */
export function nozzleOf({ outline }: Cutout): Side | null {
	const handle = outline.slice(outline.length / 2).flat();
	const offset = handle.reduce((sum, edge) => sum + edge, 0) / handle.length - 0.5;
	return Math.abs(offset) < LEAST_OVERHANG ? null : offset < 0 ? 'right' : 'left';
}

/** The tool tipped forward until it rests on its nozzle and its foot. */
export function putDown(tool: Subject, nozzle: Side): Subject {
	const { outline, width, height } = tool;
	const edge = outline.flatMap((edges, band) =>
		edges.flatMap(x => [band, band + 1].map(y => ({ x: (x - 0.5) * width, y: (y / outline.length - 0.5) * height }))),
	);
	const side = nozzle === 'right' ? 1 : -1;
	const [tip, foot] = [edge.reduce((a, b) => (b.x * side >= a.x * side ? b : a)), itemAt(edge, -1)];
	const angle = side * Math.atan2(foot.y - tip.y, Math.abs(tip.x - foot.x));
	// The outline is coarse, so a little more than it is kept.
	const bounds = grown(boundsOf(edge.map(point => turn(point, angle))), width * 0.03);
	const crown = crownOf({ ...bounds, x: 0, y: 0 });
	return {
		...tool,
		width: bounds.width,
		height: bounds.height,
		turned: { angle, about: centreOf(bounds) },
		posture: 'floats',
		outline: [[0, 1]],
		label: crown,
		name: crown,
		crown,
	};
}
