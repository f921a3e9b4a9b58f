import type { Box } from '../geometry';

/** TikTok draws nothing of its own here, apart from the rail. */
export const SAFE_ZONE: Box = { x: 120, y: 240, width: 840, height: 1020 };
/** The corner of the safe zone that TikTok's like, comment and share buttons take. */
export const BUTTON_RAIL: Box = { x: 780, y: 840, width: 300, height: 1080 };

export const DISCLOSURE_BOX: Box = { x: 120, y: 240, width: 840, height: 34 };
export const HEADLINE_BOX: Box = { x: 120, y: 300, width: 840, height: 250 };
/** Captions take the headline's place until it lands. Any words that follow it go here, and it makes room. */
export const CAPTION_BOX: Box = { x: 120, y: 532, width: 840, height: 62 };
/** The words of a click trigger, and the arrow that leads from them to where TikTok shows the product tag. */
export const CUE_BOX: Box = { x: 120, y: 1126, width: 220, height: 134 };
export const ARROW_BOX: Box = { x: 110, y: 1262, width: 200, height: 230 };

/** Sets keep their contrast with the headline down to this height, which allows for the camera's movement. */
export const TYPE_ZONE_BOTTOM = 600;
/** The frame and the margin that the camera's moves may reveal. */
export const STAGE: Box = { x: -130, y: -40, width: 1340, height: 2000 };
/** Where a person seen at full length has their feet. */
export const FLOOR_Y = 1600;
