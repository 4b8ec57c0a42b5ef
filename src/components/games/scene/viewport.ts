/** The part of a game's world that is visible on every screen, from (0, 0) at its top left. */
export interface World {
  width: number
  height: number
  /** Where the world sits on a screen that is taller than it: 0 top, 0.5 centre, 1 bottom. */
  anchorY: number
}

/** The shape of a 320×568 screen. The HUD covers y < 150 there, and less on a taller screen. */
export const PORTRAIT_WORLD: World = { width: 390, height: 690, anchorY: 1 }
export const LANDSCAPE_WORLD: World = { width: 690, height: 390, anchorY: 0.5 }

/** The screen's bounds in world units. They contain the world, so scenery must fill them. */
export interface Viewport {
  left: number
  top: number
  right: number
  bottom: number
  width: number
  height: number
  /** Screen points per world unit. */
  scale: number
}

export interface ScreenSize {
  width: number
  height: number
}

export function fitViewport(world: World, screen: ScreenSize): Viewport {
  const scale = Math.min(screen.width / world.width, screen.height / world.height)
  const width = screen.width / scale
  const height = screen.height / scale
  const left = (world.width - width) / 2
  const top = (world.height - height) * world.anchorY
  return { left, top, right: left + width, bottom: top + height, width, height, scale }
}
