import { createVerticalGradient } from './paint-style'
import { BASE_FONT_SIZE, getOrCreate } from './skia-resources'

import type { Gradient, PaintOptions, PaintStyle } from './paint-style'
import type { SkiaResources } from './skia-resources'
import type { Point } from '@/games/math'
import type { ClipOp, SkCanvas, SkPicture } from '@shopify/react-native-skia'

export interface Rect {
  x: number
  y: number
  width: number
  height: number
  cornerRadius?: number
}

export interface Oval extends Point {
  radiusX: number
  radiusY: number
}

export interface Arc extends Point {
  radius: number
  /** Degrees clockwise from 3 o'clock. */
  startAngle: number
  sweepAngle: number
}

/** Applied in this order: translation, rotation, scale. */
export interface GroupOptions {
  x?: number
  y?: number
  /** Degrees clockwise. */
  rotation?: number
  scale?: number
  scaleX?: number
  scaleY?: number
  /** Below 1 it costs an offscreen layer; prefer the `opacity` of a paint style. */
  opacity?: number
}

export interface TextStyle {
  size: number
  color: string
  opacity?: number
  /** `center` by default. */
  align?: 'left' | 'center' | 'right'
  outlineColor?: string
}

const INTERSECT_CLIP: ClipOp.Intersect = 1
const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 }
/** Of Inter, in em. */
const CAP_HEIGHT = 0.727
const TEXT_OUTLINE_WIDTH = 6
const UNIT_RECT = { x: 0, y: 0, width: 1, height: 1 }
/** Larger than any layer, since Skia culls a picture by these bounds. */
const PICTURE_BOUNDS = { x: -10_000, y: -10_000, width: 20_000, height: 20_000 }

/** The drawing API of every scene. It reuses paints, paths, shaders and pictures between frames. */
export class Painter {
  private readonly glowGradients = new Map<string, Gradient>()
  private canvas: SkCanvas | null = null

  constructor(private readonly resources: SkiaResources) {}

  /** Runs `draw` with every draw call directed to `canvas`. */
  drawOnCanvas(canvas: SkCanvas, draw: () => void): void {
    const previousCanvas = this.canvas
    this.canvas = canvas
    draw()
    this.canvas = previousCanvas
  }

  drawCircle(x: number, y: number, radius: number, style: PaintStyle): void {
    this.target.drawCircle(x, y, radius, this.resources.getPaint(style))
  }

  drawOval({ x, y, radiusX, radiusY }: Oval, style: PaintStyle): void {
    this.target.drawOval({ x: x - radiusX, y: y - radiusY, width: 2 * radiusX, height: 2 * radiusY }, this.resources.getPaint(style))
  }

  drawRect(rect: Rect, style: PaintStyle): void {
    if (rect.cornerRadius)
      this.target.drawRRect({ rect, rx: rect.cornerRadius, ry: rect.cornerRadius }, this.resources.getPaint(style))
    else
      this.target.drawRect(rect, this.resources.getPaint(style))
  }

  drawLine(from: Point, to: Point, style: PaintOptions & { strokeWidth: number }): void {
    this.target.drawLine(from.x, from.y, to.x, to.y, this.resources.getPaint(style))
  }

  drawArc({ x, y, radius, startAngle, sweepAngle }: Arc, style: PaintStyle): void {
    const oval = { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius }
    this.target.drawArc(oval, startAngle, sweepAngle, false, this.resources.getPaint(style))
  }

  /** `svgPath` is parsed once and cached, so it must come from a fixed set of strings. */
  drawPath(svgPath: string, style: PaintStyle): void {
    this.target.drawPath(this.resources.getPath(svgPath), this.resources.getPaint(style))
  }

  /** For a shape that changes every frame: `svgPath` is parsed on each call and never cached. */
  drawDynamicPath(svgPath: string, style: PaintStyle): void {
    const path = this.resources.parsePath(svgPath)
    this.target.drawPath(path, this.resources.getPaint(style))
    path.dispose()
  }

  /** Fills `rect`, of any size, with `colors` from top to bottom. `colors` must come from a fixed set. */
  drawGradientRect(rect: Rect, colors: readonly string[], opacity = 1): void {
    this.drawGroup({ x: rect.x, y: rect.y, scaleX: rect.width, scaleY: rect.height }, () => {
      this.drawRect(UNIT_RECT, { color: createVerticalGradient(0, 1, colors), opacity })
    })
  }

  /** A soft light that fades out at `radius`, without the cost of a blur. `color` is `#RRGGBB`, from a fixed set. */
  drawGlow(x: number, y: number, radius: number, style: { color: string, opacity?: number, isAdditive?: boolean }): void {
    const { color, opacity, isAdditive = true } = style
    const gradient = getOrCreate(this.glowGradients, color, (): Gradient => (
      { type: 'radial', x: 0, y: 0, radius: 1, colors: [color, `${color}80`, `${color}26`, `${color}00`], positions: [0, 0.3, 0.62, 1] }
    ))
    this.drawGroup({ x, y, scale: radius }, () => this.drawCircle(0, 0, 1, { color: gradient, opacity, isAdditive }))
  }

  /** One line of Inter ExtraBold whose capitals are centred on `y`. */
  drawText(text: string, x: number, y: number, { size, color, opacity, align = 'center', outlineColor }: TextStyle): void {
    const { font } = this.resources
    const width = font.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, glyphWidth) => sum + glyphWidth, 0)
    const left = -width * ALIGNMENT_FRACTIONS[align]
    const baseline = BASE_FONT_SIZE * CAP_HEIGHT / 2
    this.drawGroup({ x, y, scale: size / BASE_FONT_SIZE }, () => {
      if (outlineColor)
        this.target.drawText(text, left, baseline, this.resources.getPaint({ color: outlineColor, opacity, strokeWidth: TEXT_OUTLINE_WIDTH }), font)
      this.target.drawText(text, left, baseline, this.resources.getPaint({ color, opacity }), font)
    })
  }

  drawGroup(options: GroupOptions, draw: () => void): void {
    const { opacity = 1 } = options
    if (opacity <= 0)
      return
    const canvas = this.target
    if (opacity < 1)
      canvas.saveLayer(this.resources.getPaint({ color: '#000000', opacity }))
    else
      canvas.save()
    applyTransform(canvas, options)
    draw()
    canvas.restore()
  }

  /** Clips `draw` to a rectangle or to a constant SVG path. */
  drawClipped(clip: Rect | string, draw: () => void): void {
    const canvas = this.target
    canvas.save()
    if (typeof clip === 'string')
      canvas.clipPath(this.resources.getPath(clip), INTERSECT_CLIP, true)
    else
      canvas.clipRRect({ rect: clip, rx: clip.cornerRadius ?? 0, ry: clip.cornerRadius ?? 0 }, INTERSECT_CLIP, true)
    draw()
    canvas.restore()
  }

  /** Draws `drawShape`, then `drawOverlay` on its pixels only. It costs two offscreen layers the size of the clip. */
  drawMasked(drawShape: () => void, drawOverlay: () => void): void {
    const canvas = this.target
    canvas.saveLayer()
    drawShape()
    canvas.saveLayer(this.resources.maskPaint)
    drawOverlay()
    canvas.restore()
    canvas.restore()
  }

  /**
   * Records `draw` once per `key` and replays it with one call afterwards. `draw` may depend on
   * the viewport, but on nothing else that `key` does not name.
   */
  drawCached(key: string, draw: () => void): void {
    this.target.drawPicture(this.resources.getPicture(key, () => this.recordPicture(draw)))
  }

  recordPicture(draw: () => void): SkPicture {
    const recorder = this.resources.skia.PictureRecorder()
    this.drawOnCanvas(recorder.beginRecording(PICTURE_BOUNDS), draw)
    const picture = recorder.finishRecordingAsPicture()
    recorder.dispose()
    return picture
  }

  private get target(): SkCanvas {
    if (!this.canvas)
      throw new Error('A draw call must run inside drawOnCanvas or recordPicture')
    return this.canvas
  }
}

function applyTransform(canvas: SkCanvas, { x = 0, y = 0, rotation, scale = 1, scaleX = 1, scaleY = 1 }: GroupOptions): void {
  canvas.translate(x, y)
  if (rotation)
    canvas.rotate(rotation, 0, 0)
  if (scale !== 1 || scaleX !== 1 || scaleY !== 1)
    canvas.scale(scale * scaleX, scale * scaleY)
}
