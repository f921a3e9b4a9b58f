import { parseSync } from 'subtitle';
import { expect, it } from 'vitest';
import { planLines } from '../../src/script/planning';
import { subtitlesOf } from '../../src/voice/subtitles';
import { LINES } from './sampleScript';

const lines = planLines(LINES, 'TOF');

it('writes one cue for each line, in its written form and at its time', () => {
	const subtitles = subtitlesOf(lines);
	expect(subtitles).toMatch(
		/^1\n00:00:00,080 --> 00:00:02,\d{3}\nStill calling yourself a hopeless night owl\?\n\n2\n/,
	);
	expect(parseSync(subtitles).map(cue => cue.data)).toMatchObject(lines.map(({ text }) => ({ text })));
});

it('lets no text become a tag, a style code or another cue', () => {
	const text = '<b>A&amp;B</b> {\\an8}\n\n2\n00:00:01,000 --> 00:00:02,000\nM&M';
	const cues = parseSync(subtitlesOf([{ ...lines[0], text }]));
	expect(cues).toMatchObject([{ data: { text: '‹b›A＆amp;B‹/b› (∖an8) 2 00:00:01,000 --› 00:00:02,000 M&M' } }]);
});
