import sharp from 'sharp';
import { boundsOf, type Point, turn } from '../boxes';
import { type Picture, toPicture, toSharp } from '../picture';
import { leanOf, shapeOf } from '../shape';
import { cutAlong, type Matte, type Paths, silhouetteOf } from './matte';

interface Straightened {
	picture: Picture;
	matte: Matte;
	/** Where a place in the old photo lies in the new. */
	move: (point: Point) => Point;
}

/** The photo turned so that a leaning pack stands. Null if it does not lean, or would not stand anyway. */
export async function straighten(photo: Picture, matte: Matte, paths: Paths): Promise<Straightened | null> {
	const lean = leanOf(silhouetteOf(matte));
	if (lean === 0) {
		return null;
	}
	const [cos, sin] = [Math.cos(-lean), Math.sin(-lean)];
	const picture = await toPicture(
		toSharp(photo).affine([cos, -sin, sin, cos], { interpolator: sharp.interpolators.bicubic }),
	);
	// The matrix turns the pixels' centres about the first one, and the result starts at its rounded top left corner.
	const corners = [0, photo.width].flatMap(x => [0, photo.height].map(y => turn({ x, y }, -lean)));
	const origin = boundsOf(corners);
	const move = ({ x, y }: Point) => {
		const turned = turn({ x: x - 0.5, y: y - 0.5 }, -lean);
		return { x: turned.x + 0.5 - Math.round(origin.x), y: turned.y + 0.5 - Math.round(origin.y) };
	};
	const moved = (rings: Paths['rings']) => rings.map(ring => ring.map(move));
	const upright = cutAlong({ rings: moved(paths.rings), openings: moved(paths.openings) }, picture);
	if (!upright) {
		return null;
	}
	// A box seen from a corner can have a slanting axis too, but its sides are upright already, so turning widens it.
	const { balances, isRound } = shapeOf(silhouetteOf(upright));
	return balances && (isRound || upright.box.width < 1.015 * matte.box.width)
		? { picture, matte: upright, move }
		: null;
}
