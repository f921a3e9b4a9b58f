import { at, bump, turn } from '../space';
import { PROFILE, SKULL } from './anatomy';
import type { Figure } from './flesh';
import { loft, refine, ring, type Section, type Solid, tube } from './solids';

/** The height at which the lips meet. */
const MOUTH = -5;
// prettier-ignore
const BEARD = refine([[-12.8, 1.4, 9.6, 6], [-11.4, 3.6, 10.6, 2], [-8.5, 5.4, 10.5, -1], [-6.4, 6.4, 9.5, -1], [-5, 6.8, 7, -1]]);

export function neckSolids({ head, neck, person, size }: Figure): Solid[] {
	const r = size.neck * Math.sqrt(size.girth);
	const jowl = size.belly * 4 + (person.age === 'older' ? 0.3 : 0);
	// prettier-ignore
	const throat: Section[] = [
		[-4, r + 4, r + 1.8, -r + 0.6], [-1.5, r + 2, r + 0.7, -r - 0.4], [1, r + 0.8, r + 0.1, -r - 0.4],
		[3.5, r + 0.1, r - 0.2, -r - 0.1], [6, r, r - 0.2, -r], [8, r, r, -r - 0.2],
	];
	return [
		{ rings: [...throat.map(section => ring(neck, section)), ring(head, [-2, r + 0.6, 3.5, -7])] },
		// The line under the jaw runs into the throat in a curve.
		tube([at(neck, 0, 5, 0.8), at(head, 0, -7.6, 1.6), at(head, 0, -8, 5.4)], [r - 1.1, 3 + jowl, 1.8 + jowl / 2]),
	];
}

export function headSolids(figure: Figure): Solid[] {
	const { head, person } = figure;
	const { nose, lips, chin, beard } = person.face;
	const woman = person.gender === 'woman';
	const jut = (y: number) => (chin * 0.4 + (woman ? 0 : 0.45)) * bump(y, -8.6, 1.9);
	const feature = (y: number) =>
		(nose * 0.4 - (woman ? 0.4 : 0)) * bump(y, -0.9, 1.8) +
		(lips * 0.25 + (woman ? 0.15 : -0.1)) * bump(y, MOUTH, 1.2) +
		(woman ? 0 : 0.35) * bump(y, 3.7, 1);
	const jaw = turn(head, 'y', 'z', figure.jaw);
	function hinged(sections: Section[]): Solid[] {
		const [upper, lower] = [sections.filter(([y]) => y > MOUTH - 0.01), sections.filter(([y]) => y < MOUTH + 0.01)];
		return [loft(head, upper), loft(jaw, lower)];
	}
	const cheeks = tube([at(head, 0, -5.4, 0), at(head, 0, -5.4, 5.3)], [4, 3.2]);
	const ears = [1, -1].map(side => tube([at(head, side * 7.2, 1.4, -1), at(head, side * 6.5, -2, 0)], [1.1, 0.7]));
	const lashes = [1, -1].map(side =>
		tube([at(head, side * 2, 2, 8.4), at(head, side * 2, 1.8, 9.5), at(head, side * 2, 2.05, 10.1)], [0.35, 0.2, 0.05]),
	);
	return [
		...hinged(SKULL.map(([y, width, front, back]) => [y, width, front + jut(y), back])),
		...hinged(PROFILE.map(([y, width, front, back]) => [y, width, front + jut(y) + feature(y), back])),
		cheeks,
		...ears,
		...(woman ? lashes : []),
		...(beard ? [loft(jaw, BEARD)] : []),
	];
}
