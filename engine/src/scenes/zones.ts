import type { Box } from '../geometry';

/** TikTok draws nothing of its own here, apart from the rail. */
export const SAFE_ZONE: Box = { x: 120, y: 240, width: 840, height: 1020 };
/** The corner of the safe zone that TikTok's like, comment and share buttons take. */
export const BUTTON_RAIL: Box = { x: 780, y: 840, width: 300, height: 1080 };

export const DISCLOSURE_BOX: Box = { x: 120, y: 240, width: 840, height: 34 };
/** The room for a headline that stays above TikTok's buttons. */
export const HEADLINE_BOX: Box = { x: 120, y: 304, width: 840, height: 520 };

/** Where the type usually ends. */
export const TYPE_ZONE_BOTTOM = 600;
/** The frame and the margin that the camera's moves may reveal. */
export const STAGE: Box = { x: -130, y: -40, width: 1340, height: 2000 };
/** Where a person seen at full length has their feet. */
export const FLOOR_Y = 1600;
