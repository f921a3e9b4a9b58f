import type { AdBrief } from '../brief';
import type { ProductReading } from '../product/types';
import type { Script, TimedLine } from '../script/types';

/** All that a scene's pictures depend on. It is plain data, so the same input always draws the same frames. */
export interface SceneInput {
	brief: AdBrief;
	product: ProductReading;
	script: Script;
	/** 1 to 6. */
	index: number;
	/** 0 at first, and one more each time the scene is regenerated. */
	take: number;
	/** The whole ad's lines, as timed in this version. */
	lines: TimedLine[];
	/** The folder that holds the product's photo and cut-out. */
	assetDir: string;
	/**
	 * `all` is the finished scene. `backdrop` is the place and the person alone, for a video model to animate.
	 * `overModel` and `overCreator` are what goes over that model's clip, or over the creator's own.
	 */
	layers: 'all' | 'backdrop' | 'overModel' | 'overCreator';
}

export interface SceneDescription {
	/** Carries the identity, colorway, packaging and label text. */
	prompt: string;
	/** One line on what the creator could film for this scene. */
	filmingTip: string;
	/** The time in the ad whose frame stands for the scene. */
	posterSec: number;
}
