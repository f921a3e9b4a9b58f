import type { TimedWord } from '../script/types';

export const SAMPLE_RATE = 24_000;

/** One line, spoken. Its times count from the moment at which the line starts. */
export interface Speech {
	samples: Float32Array;
	/** How much of the samples is the quiet run-up before that moment. */
	leadSeconds: number;
	words: TimedWord[];
}

/** One wording whose length is known, and whose pace is still open. */
export interface Take {
	text: string;
	naturalSeconds: number;
	speak(seconds: number): Promise<Speech>;
	/** The words' times that `speak` will give, where they are known before the sound is made. */
	foretell?(seconds: number): TimedWord[];
}

/** Gives a take for each text, in order. */
export type Speaker = (texts: readonly string[]) => Promise<Take[]>;
