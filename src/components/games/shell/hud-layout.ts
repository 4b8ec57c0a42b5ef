/** Sizes in screen points that the HUD's React and Skia parts share. */
export const CAMERA_INSET_SIZE = { width: 60, height: 100 }
export const SCORE_HEIGHT = 60
