// Draws the app's icon: an upright frame, a play mark, and the seven beats of a cold ad. Run with `pnpm icon`.
import sharp from 'sharp';

const PAGE = '#050506';
const ACCENT = '#09afd9';
const BEAT_SECONDS = [3, 4, 6, 9, 7, 5, 6];

function beats(left, width) {
	let x = left;
	return BEAT_SECONDS.map(seconds => {
		const length = (seconds / 40) * width;
		const bar = `<rect x="${x + 4}" y="738" width="${length - 8}" height="34" rx="9" fill="${PAGE}"/>`;
		x += length;
		return bar;
	}).join('');
}

function draw(file, background, scale) {
	const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">
<rect width="1024" height="1024" fill="${background}"/>
<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
<rect x="297" y="172" width="430" height="680" rx="92" fill="${ACCENT}"/>
<path d="M452 374v196l164-98z" fill="${PAGE}" stroke="${PAGE}" stroke-width="36" stroke-linejoin="round"/>
${beats(348, 328)}
</g>
</svg>`;
	return sharp(Buffer.from(svg))
		.png({ palette: true })
		.toFile(new URL(`../assets/${file}`, import.meta.url).pathname);
}

await draw('icon.png', PAGE, 1);
// Android masks the outer third of an adaptive icon.
await draw('mark.png', 'none', 0.7);
