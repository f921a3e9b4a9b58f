import { createRequire } from 'node:module';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { fieldOf } from '../../src/product/field';

const font = createRequire(import.meta.url).resolve('@expo-google-fonts/anton/400Regular/Anton_400Regular.ttf');
GlobalFonts.registerFromPath(font, 'Label');

export function draw(width, height, paint) {
	const canvas = createCanvas(width, height);
	paint(canvas.getContext('2d'));
	return canvas;
}

/** A blue bottle with a white label, from 280, 120 to 520, 780. */
export function paintBottle(context) {
	const shading = context.createLinearGradient(280, 0, 520, 0);
	['#1748a8', '#3f7be8', '#123a8c'].forEach((colour, stop) => shading.addColorStop(stop / 2, colour));
	context.fillStyle = shading;
	context.beginPath();
	context.roundRect(280, 280, 240, 500, [90, 90, 24, 24]);
	context.roundRect(355, 120, 90, 200, 10);
	context.fill();
	context.fillStyle = 'white';
	context.fillRect(295, 420, 210, 290);
	context.fillStyle = 'black';
	context.font = '52px Label';
	context.fillText('HARBOR', 322, 490);
	context.save();
	context.translate(415, 685);
	context.rotate(-Math.PI / 2);
	context.fillText('WATER', 0, 0);
	context.restore();
}

export function box(left, top, right, bottom) {
	return (x, y) => x >= left && x < right && y >= top && y < bottom;
}

/** A mask as the model gives it when it is sure. */
export function logitsOf(size, isInside) {
	return fieldOf(size, (_, x, y) => (isInside(x, y) ? 8 : -8));
}

export function pictureOf({ width, height }, colourAt) {
	const pixels = Array.from({ length: width * height }, (_, pixel) =>
		colourAt(pixel % width, Math.floor(pixel / width)),
	);
	return { width, height, rgb: Uint8Array.from(pixels.flat()) };
}
