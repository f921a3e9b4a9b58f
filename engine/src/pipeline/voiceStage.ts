import type { TimedLine } from '../script/types';
import type { VoiceChoice, Voiceover } from '../voice/types';
import { forLater, type Run } from './run';

interface Recording {
	/** Settles early with a voice that knows its times ahead, and otherwise with the voiceover. */
	lines: Promise<TimedLine[]>;
	voiceover: Promise<Voiceover>;
}

export function startRecording(run: Run, voice: VoiceChoice): Recording {
	const { script, brief } = run.work;
	if (!script) {
		throw new Error('Speech needs a script');
	}
	const order = { script, funnel: brief.funnel, voice, dir: run.assets.dir, settings: run.settings };
	let onTimed: (lines: TimedLine[]) => void;
	const foretold = new Promise<TimedLine[]>(resolve => (onTimed = resolve));
	const voiceover = run.pools.speaker.run('speak', order, run.signal, lines => onTimed(lines));
	return { voiceover, lines: forLater(Promise.race([foretold, voiceover.then(made => made.lines)])) };
}
