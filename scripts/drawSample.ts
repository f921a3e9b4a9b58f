// Draws the made-up product that the README and the tests use: npx tsx scripts/drawSample.ts
import { writeFile } from 'node:fs/promises';
import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import { lerp } from '../engine/src/geometry';
import type { Face } from '../engine/src/scenes/type/faces';
import { drawableText } from '../engine/src/scenes/type/fonts';

const SIZE = { width: 1000, height: 1400 };
const CAN = { centre: 500, radius: 235, top: 215, bottom: 1185, neck: 80, foot: 34, bow: 22 };
const LABEL = { width: Math.round(CAN.radius * Math.PI), height: CAN.bottom - CAN.top };
const [NIGHT, SUN, CREAM] = ['#123f4a', '#ff7a2f', '#fff1dc'];

function drawLabel(): Uint8ClampedArray {
	const context = createCanvas(LABEL.width, LABEL.height).getContext('2d');
	const middle = LABEL.width / 2;
	function print(text: string, face: Face, size: number, y: number, colour: string): void {
		context.font = `${size}px ${drawableText(text, face).families}`;
		context.textAlign = 'center';
		context.fillStyle = colour;
		context.fillText(text, middle, y);
	}
	context.fillStyle = CREAM;
	context.fillRect(0, 0, LABEL.width, LABEL.height);
	context.fillStyle = SUN;
	context.arc(middle, 560, 190, 0, 2 * Math.PI);
	context.fill();
	context.fillStyle = NIGHT;
	context.fillRect(0, 560, LABEL.width, LABEL.height);
	context.fillStyle = SUN;
	[300, 220, 140, 70].forEach((width, row) => context.fillRect(middle - width / 2, 582 + row * 26, width, 9));
	print('DAYBREAK', 'condensed', 112, 290, NIGHT);
	print('Cold Brew', 'italic', 84, 780, CREAM);
	print('BLACK COFFEE', 'caption', 34, 846, CREAM);
	print('330 ml', 'plain', 28, 900, SUN);
	return context.getImageData(0, 0, LABEL.width, LABEL.height).data;
}

function sample(label: Uint8ClampedArray, x: number, y: number, channel: number): number {
	const at = (right: number, down: number) =>
		label[4 * ((Math.floor(y) + down) * LABEL.width + Math.floor(x) + right) + channel] ?? 0;
	return lerp(lerp(at(0, 0), at(1, 0), x % 1), lerp(at(0, 1), at(1, 1), x % 1), y % 1);
}

function radiusAt(height: number): number {
	const intoNeck = Math.max(0, 1 - height / CAN.neck);
	const intoFoot = Math.max(0, 1 - (LABEL.height - height) / CAN.foot);
	return CAN.radius - 17 * (1 - Math.cos(Math.PI * Math.min(1, intoNeck * 1.3))) - 26 * intoFoot ** 2;
}

/** Wraps the label round a lit cylinder with a bare metal rim and foot. */
function drawCan(context: SKRSContext2D): void {
	const label = drawLabel();
	const image = context.getImageData(0, 0, SIZE.width, SIZE.height);
	for (let y = 0; y < SIZE.height; y++) {
		for (let x = CAN.centre - CAN.radius; x <= CAN.centre + CAN.radius; x++) {
			const height = y - CAN.top - CAN.bow * Math.sqrt(1 - ((x - CAN.centre) / CAN.radius) ** 2);
			const radius = radiusAt(height);
			const cover = Math.min(1, radius - Math.abs(x - CAN.centre), height, LABEL.height - height);
			if (cover <= 0) {
				continue;
			}
			const angle = Math.asin((x - CAN.centre) / radius);
			const isMetal = height < 22 || height > LABEL.height - 20;
			const light = (0.5 + 0.52 * Math.cos(angle + 0.35)) * (isMetal ? 0.9 + 0.12 * Math.cos(angle * 7) : 1);
			const shine = 46 * Math.exp(-(((angle + 0.72) / 0.12) ** 2)) + 22 * Math.exp(-(((angle - 1.1) / 0.1) ** 2));
			const around = (angle / Math.PI + 0.5) * (LABEL.width - 1);
			for (let channel = 0; channel < 3; channel++) {
				const at = 4 * (y * SIZE.width + x) + channel;
				const colour = (isMetal ? 196 + 4 * channel : sample(label, around, height, channel)) * light + shine;
				image.data[at] = colour * cover + (image.data[at] ?? 0) * (1 - cover);
			}
		}
	}
	context.putImageData(image, 0, 0);
}

function ellipse(context: SKRSContext2D, y: number, radius: number, squash: number, colour: string): void {
	context.fillStyle = colour;
	context.beginPath();
	context.ellipse(CAN.centre, y, radius, squash, 0, 0, 2 * Math.PI);
	context.fill();
}

const canvas = createCanvas(SIZE.width, SIZE.height);
const context = canvas.getContext('2d');
context.fillStyle = '#c9d3d8';
context.fillRect(0, 0, SIZE.width, SIZE.height);
context.filter = 'blur(22px)';
ellipse(context, CAN.bottom + 8, CAN.radius + 20, 30, 'rgba(20,30,40,0.4)');
context.filter = 'none';
drawCan(context);
const lid = radiusAt(0);
ellipse(context, CAN.top + 8, lid + 2, CAN.bow - 2, '#dfe3e8');
ellipse(context, CAN.top + 9, lid - 12, CAN.bow - 8, '#8d949c');
ellipse(context, CAN.top + 11, 62, 6, '#c8cdd3');
await writeFile(new URL('../docs/images/sample-product.png', import.meta.url), await canvas.encode('png'));
