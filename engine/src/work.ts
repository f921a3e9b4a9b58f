import type { Stage } from '@adstudio/contract';
import type { AdBrief } from './brief';
import type { ProductReading } from './product/types';
import type { SceneDescription } from './scenes/types';
import type { Script } from './script/types';
import type { VoiceChoice, Voiceover } from './voice/types';

export type Version = 'voiced' | 'silent';

export interface SceneWork {
	take: number;
	/** Null until the scenes stage has drawn this take. */
	drawn: (SceneDescription & { thumbnail: string }) | null;
	/** The creator's clip. It is shown in place of the drawn backdrop and of the video model's. */
	creatorClip: string | null;
	/** The video model's job, kept so that a restart does not start it again, and the clip that it gave. */
	modelJobId: string | null;
	modelClip: string | null;
}

/** One version of the video. A null is work still to do. */
export interface Cut {
	segments: (string | null)[];
	video: string | null;
	subtitles: string | null;
}

/** Everything made for one ad so far: plain data that can be stored and resumed from. Files are named assets. */
export interface AdWork {
	format: 1;
	brief: AdBrief;
	product: ProductReading | null;
	script: Script | null;
	scenes: SceneWork[];
	voiceover: Voiceover | null;
	cuts: Partial<Record<Version, Cut>>;
}

/** Where an ad's files live. Names are flat, hold only letters, digits, `-` and `.`, and are never used twice. */
export interface AssetStore {
	/** A folder for this run alone. The caller removes it afterwards. */
	dir: string;
	/** Makes sure that a stored asset is in `dir`. */
	fetch(name: string): Promise<void>;
	/** Stores the finished file of that name in `dir`. */
	keep(name: string): Promise<void>;
}

export interface Production {
	work: AdWork;
	/** Null asks for the silent version. An existing voiceover is reused. */
	voice: VoiceChoice | null;
	/** Stops after the scenes' thumbnails, with no speech or video. */
	preview?: boolean;
	assets: AssetStore;
	signal: AbortSignal;
	/** Awaited before each stage that has work to do. */
	onStage(stage: Stage): Promise<void>;
	/** Awaited whenever there is progress worth resuming from. Every asset that it names has been kept. */
	onProgress(work: AdWork): Promise<void>;
}

export interface Engine {
	/**
	 * Makes whatever the work lacks for the version asked for, and brings any other version up to date.
	 * Rejects with a StageError, with the signal's reason once it aborts, or with what a callback threw.
	 */
	produce(production: Production): Promise<AdWork>;
	close(): Promise<void>;
}
