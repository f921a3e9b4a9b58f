import { type Box, grown } from '../../geometry';
import type { Draw } from '../../render/frame';
import { at, blended, type Pen, slab } from '../paint/brush';
import { fade, mix } from '../paint/colour';
import { painted } from '../paint/picture';
import { tape } from '../sets/pages/scrapbook';
import type { Lighting } from '../sets/types';
import type { Treatment } from '../story/treatments';

interface Mount {
	/** Its outer edge is this far outside the inset's box, and its opening `lip` inside. */
	border: number;
	lip: number;
	radius: number;
	tone: 'paper' | 'dark' | 'light';
	shadow: 'soft' | 'hard' | 'glow';
	/** In radians. The lip and the border must be wide enough to hide the box's corners at this angle. */
	angle?: number;
	/** Extra border at the foot. */
	foot?: number;
	arched?: true;
	taped?: true;
}

const MOUNTS: Record<Treatment['mount'], Mount> = {
	keyline: { border: 4, lip: 4, radius: 4, tone: 'paper', shadow: 'soft' },
	arch: { border: 16, lip: 6, radius: 0, tone: 'paper', shadow: 'soft', arched: true },
	bold: { border: 5, lip: 4, radius: 0, tone: 'light', shadow: 'hard' },
	tube: { border: 7, lip: 3, radius: 22, tone: 'light', shadow: 'glow' },
	instant: { border: 18, lip: 18, radius: 3, tone: 'paper', shadow: 'soft', angle: 0.028, foot: 60, taped: true },
	skewed: { border: 3, lip: 3, radius: 0, tone: 'dark', shadow: 'soft' },
	rounded: { border: 7, lip: 3, radius: 22, tone: 'paper', shadow: 'soft' },
};
const PAPER = '#fdfaf3';
const SHADOW_ROOM = 70;

function paintMount(pen: Pen, mount: Mount, { width, height }: Box, { dark, light }: Lighting): void {
	const { border, lip, radius, shadow, foot = 0 } = mount;
	const centred = { x: -width / 2, y: -height / 2, width, height };
	const [outer, hole] = [grown(centred, border), grown(centred, -lip)];
	const card = (shift: number) => slab(pen, outer.x + shift, outer.y + shift, outer.width, outer.height + foot, radius);
	pen.filter = shadow === 'hard' ? 'none' : 'blur(11px)';
	pen.fillStyle = shadow === 'glow' ? light : fade(dark, 0.45);
	card(shadow === 'glow' ? 0 : 16);
	pen.filter = 'none';
	pen.fillStyle = { paper: PAPER, dark, light: mix(light, '#ffffff', 0.75) }[mount.tone];
	card(0);
	const inner = Math.max(0, radius - border);
	const top = mount.arched && height > width * 1.1 ? hole.width / 2 : inner;
	blended(pen, 'destination-out', () => slab(pen, hole.x, hole.y, hole.width, hole.height, [top, top, inner, inner]));
	if (mount.taped) {
		at(pen, 0, outer.y + 22, () => tape(pen), { angle: -0.06 });
	}
}

/** The border that goes over an inset, and hides the edges of its box. `side` is the way that it leans. */
export function mountDraw(name: Treatment['mount'], box: Box, lighting: Lighting, side: number): Draw {
	const mount = MOUNTS[name];
	const room = grown(box, SHADOW_ROOM);
	const area = { ...room, height: room.height + (mount.foot ?? 0) };
	return painted(['mount', name, box, lighting, side], area, { resolution: 0.75 }, pen =>
		at(pen, box.x + box.width / 2, box.y + box.height / 2, () => paintMount(pen, mount, box, lighting), {
			angle: (mount.angle ?? 0) * side,
		}),
	);
}
