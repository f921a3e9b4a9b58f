import type { Notice, Product } from '@adstudio/contract';
import type { Box, Size } from '../geometry';

/** A file among the ad's assets. */
interface ImageAsset extends Size {
	asset: string;
}

export interface LabelLine {
	text: string;
	confidence: number;
	/** In the photo's pixels. */
	box: Box;
}

export interface Cutout extends ImageAsset {
	/** Where this PNG, trimmed to the product, lies in the photo. Its colours are the photo's own. */
	box: Box;
	/** False when the product was shot from above or has no base, so that it would look pasted onto a floor. */
	standsUpright: boolean;
	/** Its edges in even bands from top to bottom, as shares of its width. */
	outline: [left: number, right: number][];
}

/** The brief's photo or, where the product leaned, a copy that is turned so that it stands. */
export interface ProductPhoto extends ImageAsset {
	/** The best guess of where the product is, with or without a cut-out. */
	subject: Box;
	/** Null when the cut-out failed its own checks: scenes then show the photo untouched. */
	cutout: Cutout | null;
	label: LabelLine[];
}

export interface ProductReading extends Product {
	/** The product's colours as `#rrggbb`, largest share first. Empty without a photo. */
	palette: { hex: string; share: number }[];
	photo: ProductPhoto | null;
	notices: Notice[];
}
