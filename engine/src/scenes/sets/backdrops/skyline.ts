import type { PlaceName } from '../../../script/depiction';
import { TURN } from '../../paint/brush';
import { band, PERIOD, STAGE_BOTTOM } from '../layers';
import type { Layer } from '../types';
import { type Sheet, UNGRADED } from './backdrop';

const TOWN: PlaceName[] = ['street', 'downtown', 'oldTown', 'station', 'waterfront', 'terrace'];
const GREEN: PlaceName[] = ['suburb', 'garden', 'park', 'road', 'meadow', 'forest', 'campsite'];

/** Rooftops or trees in one faint tone, which take a backdrop out of doors and pass a person who walks. */
export function skyline({ make, place, top, floorY, leftmost }: Sheet, colour: string): Layer[] {
	const isTown = place !== undefined && TOWN.includes(place);
	if (!place || leftmost > 0 || !(isTown || GREEN.includes(place))) {
		return [];
	}
	const foot = Math.min(floorY, STAGE_BOTTOM);
	const tallest = (foot - top) * 0.72;
	const layer = make.strip(
		'skyline',
		1,
		band(foot - tallest - 20, foot),
		{ ...UNGRADED, resolution: 0.3, blur: 3 },
		(pen, random) => {
			pen.fillStyle = colour;
			for (let x = 0; x < PERIOD; x += isTown ? 150 : 300) {
				const height = tallest * random.between(0.4, 1);
				pen.beginPath();
				if (isTown) {
					pen.rect(x, foot - height, 142, height + 20);
					for (let pane = 0; pane < Math.floor(height / 62 - 1) * 3; pane++) {
						pen.rect(x + 22 + (pane % 3) * 39, foot - height + 34 + Math.floor(pane / 3) * 62, 20, 32);
					}
				} else {
					pen.rect(x - 9, foot - height * 0.5, 18, height);
					for (let bough = 0; bough < 40; bough++) {
						const [angle, reach] = [random.next() * TURN, Math.sqrt(random.next()) * height * 0.27];
						const [across, down] = [x + Math.cos(angle) * reach, foot - height * 0.64 + Math.sin(angle) * reach];
						pen.moveTo(across, down);
						pen.arc(across, down, height * random.between(0.05, 0.09), 0, TURN);
					}
				}
				pen.fill(isTown ? 'evenodd' : 'nonzero');
			}
		},
	);
	return [{ ...layer, opacity: 0.3 }];
}
