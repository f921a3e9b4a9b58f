import Mustache from 'mustache';

export interface GalleryEntry {
	folder: string;
	productName: string;
	/** Null when the ad could not be made; the notes then say why. */
	summary: string | null;
	notes: string[];
	hasVideo: boolean;
}

const TEMPLATE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Contact sheets</title>
<style>
	body { margin: 24px; background: #050506; color: #f0f0f2; font: 15px/1.4 system-ui; }
	main { display: grid; gap: 32px; grid-template-columns: repeat(auto-fill, minmax(min(640px, 100%), 1fr)); }
	h2, p { margin: 0 0 6px; }
	img { width: 100%; border-radius: 10px; }
	a { color: #09afd9; }
	small { display: block; color: #8a8a92; }
</style>
<main>
{{#entries}}
<section>
	<h2>{{productName}}</h2>
	{{#summary}}
	<p>{{summary}} {{#hasVideo}}<a href="{{path}}/ad.mp4">Play</a>{{/hasVideo}}</p>
	<a href="{{path}}/sheet.jpg"><img src="{{path}}/sheet.jpg" alt="18 frames of the ad for {{productName}}"></a>
	{{/summary}}
	{{#notes}}<small>{{.}}</small>{{/notes}}
</section>
{{/entries}}
</main>
</html>
`;

export function galleryPage(entries: GalleryEntry[]): string {
	return Mustache.render(TEMPLATE, {
		entries: entries.map(entry => ({ ...entry, path: encodeURIComponent(entry.folder) })),
	});
}
