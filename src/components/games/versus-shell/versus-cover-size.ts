/** Wider than the solo covers, so that both players fit. */
export const VERSUS_COVER_ASPECT_RATIO = 2
