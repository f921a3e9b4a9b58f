import type { Box } from '../geometry';

/** TikTok draws nothing of its own here, apart from the rail. */
export const SAFE_ZONE: Box = { x: 120, y: 240, width: 840, height: 1020 };
/** The corner of the safe zone that TikTok's like, comment and share buttons take. */
export const BUTTON_RAIL: Box = { x: 780, y: 840, width: 300, height: 1080 };

export const DISCLOSURE_BOX: Box = { x: 120, y: 240, width: 840, height: 30 };
export const HEADLINE_BOX: Box = { x: 120, y: 284, width: 840, height: 286 };
export const CAPTION_BOX: Box = { x: 120, y: 1172, width: 660, height: 80 };
/** A close-up has no headline. Its captions take that place, which leaves the product the rest of the frame. */
export const RAISED_CAPTION_BOX: Box = { ...CAPTION_BOX, y: HEADLINE_BOX.y };
/** A trigger's arrow leads from the captions to where TikTok shows the product tag. */
export const ARROW_BOX: Box = { x: 110, y: 1275, width: 230, height: 250 };

/** Sets keep their contrast with the type down to this height, which allows for the camera's movement. */
export const TYPE_ZONE_BOTTOM = 610;
/** The frame and the margin that the camera's moves may reveal. */
export const STAGE: Box = { x: -130, y: -40, width: 1340, height: 2000 };
/** Where a person seen at full length has their feet. */
export const FLOOR_Y = 1600;
