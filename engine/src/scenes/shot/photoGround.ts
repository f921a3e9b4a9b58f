import { join } from 'node:path';
import { createCanvas } from '@napi-rs/canvas';
import { type Box, clamp, grown } from '../../geometry';
import { grow, wholeOf } from '../../product/boxes';
import type { ProductPhoto } from '../../product/types';
import { type Draw, FRAME } from '../../render/frame';
import { across, blended, downwards, field, fillBox, type Pen, smoothStep, TURN } from '../paint/brush';
import { channelsOf, fade, mix } from '../paint/colour';
import { painted } from '../paint/picture';
import type { Placement } from './placement';
import { photoCanvas } from './product';
import type { Subject } from '../story/subject';

/** The frame, and what shows round it before the camera has pushed in. */
const GROUND: Box = { x: -130, y: -200, width: 1340, height: 2360 };
const RESOLUTION = 0.6;
const FEATHER = 260;
const SURROUND = 110;
const VIGNETTE = { from: 40, to: 760, strength: 0.85 };
const LOW_LIGHT_REACH = 1150;
/** The photo's rim is read at this many places along each side. */
const RIM_STEPS = 20;

/** Out of 255. A paler backdrop would look dirty in shade. */
const PALE_LEVEL = 160;
/** The arch's top is this far below the type at least, and this far above the product at most. */
const ARCH = { belowType: 50, aboveProduct: 170, radius: 2500 };

interface RimSpot {
	x: number;
	y: number;
	red: number;
	green: number;
	blue: number;
	/** How much it counts, from 0 to 1. */
	trust: number;
}

interface PhotoStaging {
	photo: ProductPhoto;
	subject: Subject;
	placement: Placement;
	assetDir: string;
	typeBottom: number;
	/** What white becomes behind the type. */
	shade: string;
	/** Behind the type, over a pale backdrop. */
	panel: string;
	/** The side from which light of the panel's colour rises into a shaded ground. */
	lightX: number;
}

/** Where a part of the photo falls in the frame. */
function inFrame(part: Box, { subject: { crop }, placement: { box, scale } }: PhotoStaging): Box {
	const [x, y] = [box.x + (part.x - crop.x) * scale, box.y + (part.y - crop.y) * scale];
	return { x, y, width: part.width * scale, height: part.height * scale };
}

function distanceTo(box: Box, x: number, y: number): number {
	return Math.hypot(x - clamp(x, box.x, box.x + box.width), y - clamp(y, box.y, box.y + box.height));
}

async function readRim(staging: PhotoStaging, path: string): Promise<RimSpot[]> {
	const whole = wholeOf(staging.photo);
	const area = inFrame(whole, staging);
	const thumbnail = await photoCanvas(path, whole, RIM_STEPS, RIM_STEPS);
	const { data } = thumbnail.getContext('2d').getImageData(0, 0, RIM_STEPS, RIM_STEPS);
	return Array.from({ length: RIM_STEPS ** 2 }, (_, cell) => cell).flatMap(cell => {
		const [column, row] = [cell % RIM_STEPS, Math.floor(cell / RIM_STEPS)];
		const x = area.x + ((column + 0.5) / RIM_STEPS) * area.width;
		const y = area.y + ((row + 0.5) / RIM_STEPS) * area.height;
		// Where the product reaches the rim, its colours would smear.
		const trust = distanceTo(staging.placement.box, x, y) > 0 ? 1 : 0.02;
		const [red = 0, green = 0, blue = 0] = data.subarray(cell * 4);
		return [column, row].some(step => step % (RIM_STEPS - 1) === 0) ? { x, y, trust, red, green, blue } : [];
	});
}

function isPale(rim: RimSpot[]): boolean {
	const excess = ({ red, green, blue }: RimSpot) => 0.3 * red + 0.6 * green + 0.1 * blue - PALE_LEVEL;
	return rim.reduce((sum, spot) => sum + spot.trust * excess(spot), 0) > 0;
}

/** Carries the colours of the photo's rim outward, ever more blurred. */
function paintBeyond(pen: Pen, rim: RimSpot[]) {
	field(pen, GROUND, 20, (x, y) => {
		let [red, green, blue, total] = [0, 0, 0, 0];
		for (const spot of rim) {
			const weight = spot.trust / ((spot.x - x) ** 2 + (spot.y - y) ** 2 + 3000) ** 2;
			red += spot.red * weight;
			green += spot.green * weight;
			blue += spot.blue * weight;
			total += weight;
		}
		return [red / total, green / total, blue / total, 1];
	});
}

/** The photo, fading out toward its edges in whatever room the product leaves. */
async function paintFeathered(pen: Pen, staging: PhotoStaging, path: string) {
	const { box, scale } = staging.placement;
	const shown = grow(staging.subject.crop, staging.photo, GROUND.width / 2 / scale, GROUND.height / 2 / scale);
	const area = inFrame(shown, staging);
	const pixels = (side: number) => Math.max(1, Math.round(side * RESOLUTION));
	const source = await photoCanvas(path, shown, pixels(area.width), pixels(area.height));
	const sheet = createCanvas(source.width, source.height);
	const mask = sheet.getContext('2d');
	mask.drawImage(source, 0, 0);
	mask.scale(source.width / area.width, source.height / area.height);
	mask.translate(-area.x, -area.y);
	const ramp = (edge: number, limit: number) =>
		[0, 0.25, 0.5, 0.75, 1].map(
			share =>
				[edge + clamp(limit - edge, -FEATHER, FEATHER) * share, fade('#000000', smoothStep(0, 1, share))] as const,
		);
	const inner = grown(box, -1);
	const sideways = [...ramp(area.x, inner.x), ...ramp(area.x + area.width, inner.x + inner.width)];
	const upright = [...ramp(area.y, inner.y), ...ramp(area.y + area.height, inner.y + inner.height)];
	blended(mask, 'destination-in', () => {
		fillBox(mask, area, across(mask, sideways));
		fillBox(mask, area, downwards(mask, upright));
	});
	pen.drawImage(sheet, area.x, area.y, area.width, area.height);
}

/** Dims the ground fully behind the type, gently toward the frame's edges, and not at all at the product. */
function paintShade(pen: Pen, { placement: { box }, typeBottom, shade, panel, lightX }: PhotoStaging) {
	const tone = channelsOf(shade);
	blended(pen, 'multiply', () =>
		field(pen, GROUND, 8, (x, y) => {
			const distance = distanceTo(box, x, y);
			const vignette = VIGNETTE.strength * smoothStep(VIGNETTE.from, VIGNETTE.to, distance);
			// The light falls away from the product as a dome, not as a band across the frame.
			const lit = Math.max(0, y - typeBottom);
			const underType = smoothStep(0, 1, distance / (distance + lit + 1e-6));
			return [...tone, 1 - (1 - vignette) * (1 - underType)];
		}),
	);
	// Shade alone would leave a black photo the same in every take.
	const light = channelsOf(panel);
	blended(pen, 'screen', () =>
		field(pen, GROUND, 16, (x, y) => {
			const reach = 1 - smoothStep(0, LOW_LIGHT_REACH, Math.hypot(x - lightX, y - FRAME.height));
			return [...light, reach * smoothStep(VIGNETTE.from, VIGNETTE.to / 2, distanceTo(box, x, y))];
		}),
	);
}

/** Leaves the photo bright, under an arched panel of colour that holds the type. */
function paintPanel(pen: Pen, { placement: { box }, typeBottom, panel }: PhotoStaging) {
	const top = Math.max(typeBottom + ARCH.belowType, box.y - ARCH.aboveProduct);
	const { x, y, width, height } = grown(GROUND, 10);
	pen.beginPath();
	pen.rect(x, y, width, height);
	pen.moveTo(x + width / 2 + ARCH.radius, top + ARCH.radius);
	pen.arc(x + width / 2, top + ARCH.radius, ARCH.radius, 0, TURN);
	pen.fillStyle = downwards(pen, [
		[0, mix(panel, '#000000', 0.2)],
		[top, panel],
	]);
	pen.fill('evenodd');
}

async function paintGround(pen: Pen, staging: PhotoStaging): Promise<void> {
	const path = join(staging.assetDir, staging.photo.asset);
	const rim = await readRim(staging, path);
	paintBeyond(pen, rim);
	await paintFeathered(pen, staging, path);
	(isPale(rim) ? paintPanel : paintShade)(pen, staging);
}

function identityOf({ photo, placement, typeBottom, shade, panel, lightX }: PhotoStaging): unknown[] {
	return [photo.asset, placement, typeBottom, shade, panel, lightX];
}

/** The whole frame, made from the photo round its product. */
export function photoGround(staging: PhotoStaging): Draw {
	const name = ['photoGround', ...identityOf(staging)];
	return painted(name, GROUND, { resolution: RESOLUTION, grain: 2 }, pen => paintGround(pen, staging));
}

/** The ground just round the product, fading outward. An effect passes under it, and so meets no hard edge. */
export function photoSurround(staging: PhotoStaging): Draw {
	const { box } = staging.placement;
	const area = grown(box, SURROUND);
	return painted(['photoSurround', ...identityOf(staging)], area, { resolution: RESOLUTION }, async pen => {
		await paintGround(pen, staging);
		blended(pen, 'destination-in', () =>
			field(pen, area, 4, (x, y) => [0, 0, 0, smoothStep(SURROUND - 4, 0, distanceTo(box, x, y))]),
		);
	});
}
