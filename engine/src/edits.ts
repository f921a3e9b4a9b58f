import { SCENE_COUNT } from '@adstudio/contract';
import type { AdBrief } from './brief';
import { itemAt } from './lists';
import type { AdWork, Cut, SceneWork } from './work';

// An edit only clears what it outdates. Engine.produce then makes what is missing.

export function startWork(brief: AdBrief): AdWork {
	const scenes = Array.from({ length: SCENE_COUNT }, () => freshScene(0));
	return { format: 1, brief, product: null, script: null, scenes, voiceover: null, cuts: {} };
}

/** A different take of scene `index` (1 to 6), in place of any footage. */
export function withNewTake(work: AdWork, index: number): AdWork {
	return withScene(work, index, freshScene(itemAt(work.scenes, index - 1).take + 1));
}

/** The creator's clip behind scene `index`; null puts the scene back as it was. */
export function withCreatorClip(work: AdWork, index: number, creatorClip: string | null): AdWork {
	return withScene(work, index, { ...itemAt(work.scenes, index - 1), creatorClip, drawn: null });
}

function freshScene(take: number): SceneWork {
	return { take, drawn: null, creatorClip: null, modelJobId: null, modelClip: null };
}

function withScene(work: AdWork, index: number, scene: SceneWork): AdWork {
	const outdate = (cut: Cut): Cut => ({ ...cut, segments: cut.segments.with(index - 1, null), video: null });
	const cuts = Object.fromEntries(Object.entries(work.cuts).map(([version, cut]) => [version, outdate(cut)]));
	return { ...work, scenes: work.scenes.with(index - 1, scene), cuts };
}
