export { newAssetName } from './assetName';
export { assetsOf, describeAd } from './describe';
export { startWork, withCreatorClip, withNewTake } from './edits';
export { InputError, StageError } from './errors';
export type { AdBrief } from './script/types';
export { type EngineSettings, engineSettingsSchema } from './settings';
export type { VoiceChoice } from './voice/types';
export type { AdWork, AssetStore, Engine, Production, Version } from './work';
export { cleanPhoto } from './product/intake';
