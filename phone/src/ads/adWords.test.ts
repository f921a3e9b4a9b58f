import { expect, test } from 'vitest';
import { stepsOf } from './adWords';

test.each([
	[{ status: 'queued' }, 'waiting waiting waiting waiting'],
	[{ status: 'voicing' }, 'done done running waiting'],
	[{ status: 'rendering', voiceEnabled: false }, 'done done skipped running'],
	[{ status: 'ready' }, 'done done done done'],
	[{ status: 'failed', errorCode: 'compliance' }, 'failed waiting waiting waiting'],
	[{ status: 'failed', errorCode: 'voice_key' }, 'done done failed waiting'],
])('the stepper shows %o as: %s', (ad, states) => {
	const steps = stepsOf({ voiceEnabled: true, errorCode: null, ...ad });
	expect(steps.map(step => step.state).join(' ')).toBe(states);
});
