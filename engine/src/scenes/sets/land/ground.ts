import { clamp } from '../../../geometry';
import { itemAt } from '../../../lists';
import { blended, downwards, field, fillBox, glow, oval, polygon, slab, smoothStep } from '../../paint/brush';
import { blend, channelsOf, fade, mix } from '../../paint/colour';
import { tileDetail } from '../../paint/noise';

import { stem, twig } from '../flora';
import { PERIOD, STAGE_BOTTOM } from '../layers';
import { HORIZON_Y, isDaytime, isSunny } from '../sky';
import { type Easel, every, groundAt, type Paint, type Plane, row, span, SUN_X } from './plane';
import { reflect } from './terrain';
import { dabs, flowers } from './trees';

export const PAVING = ['#b8b0a8', '#a0a0a4'] as const;

/** Open ground from `top` to the lens, in patches of two colours, of sun and of shade. */
export function land(easel: Easel, colours: readonly [string, string], top = HORIZON_Y, patchy = 1): void {
	const { pen, random, channels, sky } = easel;
	const [first, second, start] = [channelsOf(colours[0]), channelsOf(colours[1]), random.next()];
	field(pen, span(top), 5, (x, y) => {
		const nearness = (y - HORIZON_Y + 24) / 220;
		const [u, v] = [x / PERIOD, start + Math.log(nearness) * 0.9];
		const patch = tileDetail(u + v * 0.2, v, 4) * patchy;
		const sunlit = clamp(0.82 + patch * 0.7 - smoothStep(1, 2.8, nearness) * 0.62, 0, 1.1);
		const own = blend(first, second, clamp(0.5 + tileDetail(u * 2, v + 0.5, 2) * patchy, 0, 1));
		const colour = channels(own, (sky.dark ? 0.2 : 0.05) + 0.6 / (1 + nearness * 5), sunlit);
		return [colour[0], colour[1], colour[2], 1];
	});
}

/** The light on the ground behind the person's legs, without which they would be lost. */
export function sheen({ pen, sky, shine }: Easel, gloss: number, lamplit = false): void {
	const colour = sky.dark ? (lamplit ? '#ffbc70' : itemAt(sky.bands, 4)) : shine;
	blended(pen, 'source-atop', () => {
		glow(pen, SUN_X, 1540, 900, colour, sky.dark ? 0.62 : 0.34, 0.22);
		glow(pen, SUN_X, 1560, 230, sky.dark ? colour : sky.sun, gloss * (isSunny(sky) ? 0.75 : 0.4), 1.8);
	});
}

export function lawn(easel: Easel, top = HORIZON_Y): void {
	land(easel, [easel.season.grass, easel.season.straw], top);
}

/** A hard surface seen against the light takes the colours of the sky. */
export function polish({ pen, sky }: Easel, top: number): void {
	const strength = isDaytime(sky) ? 0.25 : 0.5;
	const mirrored = [3, 2, 1].map((band, step) => [top + step * 230, fade(itemAt(sky.bands, band), strength)] as const);
	fillBox(pen, span(top), downwards(pen, mirrored));
}

/** A street with its buildings in it. After dark, and under cloud, it has rained. */
export function wet(easel: Easel, line: number): void {
	polish(easel, line + 20);
	const strength = isSunny(easel.sky) && isDaytime(easel.sky) ? 0.32 : 0.6;
	reflect(easel, { line, bottom: STAGE_BOTTOM, strength, ripple: 7, stretch: 1.6 });
	sheen(easel, 1, true);
}

function blades({ pen, random }: Easel, y: number, height: number, count: number): void {
	for (let tuft = 0; tuft < count; tuft++) {
		const [x, root, size] = [
			random.next() * PERIOD,
			y + random.between(-0.3, 0.3) * height,
			height * random.between(0.4, 1),
		];
		const leans = [random.between(-0.6, -0.1), random.between(-0.2, 0.2), random.between(0.1, 0.6)];
		pen.beginPath();
		for (const copy of [x - PERIOD, x, x + PERIOD].filter(at => Math.abs(at - SUN_X) < SUN_X + 80 + height)) {
			for (const lean of leans) {
				pen.moveTo(copy + lean * size * 0.3, root);
				pen.quadraticCurveTo(
					copy + lean * size * 0.4,
					root - size * 0.6,
					copy + lean * size,
					root - size * (1 - lean * lean),
				);
				pen.lineTo(copy + lean * size * 0.3 + 2.5 + size * 0.045, root);
			}
		}
		pen.fill();
	}
}

function turf(easel: Easel, height: number, density = 1): void {
	const { pen, tone, season, sky } = easel;
	for (let rank = 0; rank < 6; rank++) {
		const y = 1570 + rank * (34 + rank * 9);
		const haze = (sky.dark ? 0.3 : 0.14) - rank * 0.02;
		for (const [colour, sunlit] of [
			[season.grass, 0.35],
			[season.straw, 1.05],
		] as const) {
			pen.fillStyle = tone(colour, haze, sunlit - rank * 0.11, 0.8);
			blades(easel, y, height * (1 + rank * 0.45), (120 - rank * 14) * density);
		}
	}
}

/** Small things that lie on the ground, larger toward the lens. */
function litter(easel: Easel, count: number, size: number, colours: readonly string[]): void {
	row(easel, count, 60, ({ pen, random, tone }, x) => {
		const scale = random.between(0.8, 2.5);
		pen.fillStyle = tone(random.pick(colours), 0.1, random.between(0.3, 1), 0.85);
		oval(
			pen,
			x,
			groundAt(scale),
			size * scale * random.between(0.6, 1.3),
			size * scale * 0.45,
			random.between(-0.3, 0.3),
		);
	});
}

/** The grain of a hard surface. */
function grit({ pen, shine, sky }: Easel, strength: number, stretch = 1): void {
	const [bright, dark] = [channelsOf(shine), channelsOf(sky.land)];
	field(pen, span(1520), 4, (x, y) => {
		const level = tileDetail((x / PERIOD) * Math.round(6 / stretch), Math.log(y - HORIZON_Y) * 5, 3);
		const colour = level > 0 ? bright : dark;
		return [colour[0], colour[1], colour[2], Math.abs(level) * strength * smoothStep(1520, 1620, y)];
	});
}

/** The shade of leaves. */
function dapple({ pen, sky, random }: Easel): void {
	const [[red, green, blue], start] = [channelsOf(mix(sky.land, '#283868', 0.5)), random.next()];
	field(pen, span(1540), 6, (x, y) => {
		const level = tileDetail(x / PERIOD + y / 1500, start + Math.log(y - HORIZON_Y) * 1.1, 4);
		return [red, green, blue, smoothStep(-0.1, 0.25, level) * smoothStep(1560, 1720, y) * (isSunny(sky) ? 0.42 : 0.15)];
	});
}

/** Courses of stones or boards, each `length` long where the person stands and a little unlike the next. */
function courses(easel: Easel, length: number, depth: number, round: number): void {
	const { pen, random, shine, sky } = easel;
	for (let scale = 0.68; scale < 2.7; scale *= 1 + depth) {
		const [top, bottom] = [groundAt(scale), groundAt(scale * (1 + depth))];
		const count = Math.max(1, Math.round(PERIOD / (length * scale)));
		const shades = Array.from({ length: count }, () => random.between(-1, 1));
		const [gap, shows] = [PERIOD / count, smoothStep(0.6, 1.1, scale)];
		pen.fillStyle = fade(sky.land, (round ? 0.2 : 0.4) * shows);
		pen.fillRect(-80, top - scale, PERIOD + 160, 2.4 * scale);
		every(
			gap,
			x => {
				const shade = itemAt(shades, Math.floor(x / gap + count * 2) % count);
				pen.fillStyle = fade(
					shade > -0.2 ? shine : sky.land,
					(0.02 + Math.abs(shade) * (0.08 + round * 0.015)) * shows,
				);
				slab(pen, x + 3 * scale, top + 2 * scale, gap - 6 * scale, bottom - top - 4 * scale, round * scale);
			},
			random.between(0.1, 0.9) * gap,
		);
	}
	grit(easel, 0.09);
}

export function boulder(easel: Easel, x: number, y: number, size: number, haze: number): void {
	const { pen, random, tone, sky } = easel;
	const outline = [-1, -0.92, -0.68, -0.3, 0.1, 0.5, 0.84, 1].map(
		along => [x + along * size, y - Math.sqrt(1 - along ** 2) * size * random.between(0.6, 0.82)] as const,
	);
	pen.fillStyle = fade(sky.land, 0.25);
	oval(pen, x, y + size * 0.06, size * 1.15, size * 0.18);
	pen.fillStyle = downwards(pen, [
		[y - size * 0.8, tone('#c8b498', haze, 1.1)],
		[y - size * 0.45, tone('#a89480', haze, 0.35)],
		[y, tone('#84786c', haze, 0)],
	]);
	polygon(pen, [...outline, [x, y + size * 0.1]]);
	pen.fillStyle = fade(sky.land, 0.13);
	dabs(easel, x, y - size * 0.25, size * 0.65, size * 0.16, 8, 0.3);
}

/** What lies at the person's feet, and so shows that they are moving. */
export const VERGES = {
	lawn(easel) {
		turf(easel, 30);
		litter(easel, 50, 5, easel.season.leaves);
	},
	meadow(easel) {
		turf(easel, 52);
		row(easel, 26, 120, (own, x) => {
			const scale = own.random.between(1.15, 2.6);
			flowers(own, x, groundAt(scale), 62 * scale, 0.1);
		});
	},
	trail(easel) {
		grit(easel, 0.24);
		litter(easel, 110, 6, ['#c8b8a0', '#70645c', easel.season.straw]);
		turf(easel, 40, 0.2);
		row(easel, 7, 120, (own, x) => {
			const scale = own.random.between(1.3, 2.5);
			boulder(own, x, groundAt(scale), own.random.between(16, 44) * scale, 0.12);
		});
	},
	sand(easel) {
		grit(easel, 0.15, 2);
		litter(easel, 30, 3.5, ['#fff4e0', '#a08868']);
	},
	flags: easel => courses(easel, 230, 0.2, 2),
	pavement(easel) {
		courses(easel, 300, 0.26, 2);
		dapple(easel);
		litter(easel, 40, 5, easel.season.leaves);
	},
	path(easel) {
		const { pen, tone, sky } = easel;
		fillBox(pen, span(1552, 1730), tone('#e8d0a8', sky.dark ? 0.4 : 0.12, 0.85, 0.9));
		grit(easel, 0.12);
		dapple(easel);
		litter(easel, 70, 5, easel.season.leaves);
		for (const [y, height] of [
			[1552, 26],
			[1738, 50],
			[1800, 70],
			[1880, 90],
		] as const) {
			pen.fillStyle = tone(easel.season.grass, sky.dark ? 0.25 : 0.08, 0.6);
			blades(easel, y, height, 9000 / height);
		}
	},
	cobbles: easel => courses(easel, 62, 0.1, 9),
	boards: easel => courses(easel, 900, 0.11, 0),
	road(easel) {
		const { pen, tone, sky } = easel;
		const tarmac = downwards(pen, [
			[1535, tone('#a8a4a4', sky.dark ? 0.6 : 0.35, 0.9, 0.85)],
			[STAGE_BOTTOM, tone('#707090', 0.12, 0, 0.92)],
		]);
		fillBox(pen, span(1535), tarmac);
		grit(easel, 0.1, 2);
		pen.fillStyle = tone('#ffffff', 0.1, 1, 0.85);
		fillBox(pen, span(1548, 1554), pen.fillStyle);
		pen.fillStyle = tone('#ffd860', 0.05, 1, 0.9);
		every(900, x =>
			polygon(pen, [
				[x, 1730],
				[x + 470, 1730],
				[x + 476, 1752],
				[x - 6, 1752],
			]),
		);
		pen.fillStyle = tone(easel.season.straw, 0.25, 0.8);
		blades(easel, 1534, 34, 200);
	},
} satisfies Record<string, Paint>;

/** Twigs that hang into the top corners of the frame, and end above the type. */
export const BOUGHS: Plane = {
	depth: 1.1,
	top: -40,
	bottom: 238,
	blur: 8,
	paint(easel) {
		const colour = easel.random.pick(easel.season.leaves);
		const hang = ({ pen, random, tone }: Easel, x: number) => {
			// A twig that hangs over the strip's end must be the same twig at the other.
			const fromSun = ((x + PERIOD) % PERIOD) - SUN_X;
			const [toSun, drop] = [-Math.sign(fromSun), Math.min(1, Math.abs(fromSun) / 560)];
			const shape = twig(random.between(240, 330), Math.PI / 2 - toSun * random.between(0.8, 1.5), toSun * 0.3);
			pen.fillStyle = tone(colour, 0.05, random.between(-0.3, 1));
			stem(pen, random, x, drop * random.between(0, 90) - 150, { ...shape, leafLength: 56 });
		};
		row(easel, 30, 380, hang, 300);
	},
};
