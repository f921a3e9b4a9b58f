import type { Funnel } from '@adstudio/contract';

/** What the creator asked for. */
export interface AdBrief {
	productName: string;
	referenceText: string | null;
	funnel: Funnel;
	/** Seeds that follow one another give ads that share little, even for one product or two of a kind. */
	seed: number;
	/** The cleaned photo, among the ad's assets. */
	photo: string | null;
}
