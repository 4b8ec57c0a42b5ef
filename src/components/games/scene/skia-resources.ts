import type { Gradient, PaintStyle } from './paint-style'
import type { BlendMode, SkColor, SkFont, Skia, SkPaint, PaintStyle as SkPaintStyle, SkPath, SkPicture, SkShader, SkTypeface, StrokeCap, StrokeJoin, TileMode } from '@shopify/react-native-skia'

/** The Skia API is passed in, so that scenes also run on CanvasKit in Node. */
export type SkiaApi = typeof Skia

// The package's enums cannot be imported as values without loading React Native.
const STROKE_STYLE: SkPaintStyle.Stroke = 1
const ROUND_CAP: StrokeCap.Round = 1
const ROUND_JOIN: StrokeJoin.Round = 1
const SOURCE_ATOP_BLEND_MODE: BlendMode.SrcATop = 9
const PLUS_BLEND_MODE: BlendMode.Plus = 12
const CLAMP_TILE_MODE: TileMode.Clamp = 0

/** Text is laid out at this size and scaled, so that one font serves every size. */
export const BASE_FONT_SIZE = 32

/** The native objects of one scene. Each is created on first use and lives until `dispose`. */
export class SkiaResources {
  readonly font: SkFont
  /** Composites a layer only where the layer beneath it is opaque. */
  readonly maskPaint: SkPaint
  private readonly colors = new Map<string, SkColor>()
  private readonly paths = new Map<string, SkPath>()
  private readonly shaders = new Map<string, SkShader>()
  private readonly gradientKeys = new WeakMap<Gradient, string>()
  private readonly pictures = new Map<string, SkPicture>()
  private readonly paints = new Map<number, SkPaint>()

  constructor(readonly skia: SkiaApi, typeface: SkTypeface) {
    this.font = skia.Font(typeface, BASE_FONT_SIZE)
    this.maskPaint = skia.Paint()
    this.maskPaint.setBlendMode(SOURCE_ATOP_BLEND_MODE)
  }

  /** The number of cached native objects. It stops growing once a scene has shown all of its art. */
  get objectCount(): number {
    return this.paths.size + this.shaders.size + this.pictures.size + this.paints.size
  }

  /** A shared paint, valid until the next call. */
  getPaint(style: PaintStyle): SkPaint {
    const { color, opacity = 1, strokeWidth, isAdditive = false } = typeof style === 'string' ? { color: style } : style
    const isGradient = typeof color !== 'string'
    const paint = this.getBasePaint(strokeWidth !== undefined, isAdditive, isGradient)
    if (isGradient) {
      paint.setShader(this.getShader(color))
      paint.setAlphaf(opacity)
    }
    else {
      const skiaColor = this.getColor(color)
      paint.setColor(skiaColor)
      if (opacity < 1)
        paint.setAlphaf(Math.max(0, opacity) * skiaColor[3])
    }
    if (strokeWidth !== undefined)
      paint.setStrokeWidth(strokeWidth)
    return paint
  }

  getPath(svgPath: string): SkPath {
    return getOrCreate(this.paths, svgPath, () => this.parsePath(svgPath))
  }

  getPicture(key: string, record: () => SkPicture): SkPicture {
    return getOrCreate(this.pictures, key, record)
  }

  parsePath(svgPath: string): SkPath {
    const path = this.skia.Path.MakeFromSVGString(svgPath)
    if (!path)
      throw new Error(`svgPath must be valid SVG path data, received "${svgPath}"`)
    return path
  }

  dispose(): void {
    for (const cache of [this.paths, this.shaders, this.pictures, this.paints]) {
      cache.forEach(object => object.dispose())
      cache.clear()
    }
    this.font.dispose()
    this.maskPaint.dispose()
  }

  private getColor(color: string): SkColor {
    return getOrCreate(this.colors, color, () => this.skia.Color(color))
  }

  /** One paint per combination of flags, so that a draw call sets only its colour and width. */
  private getBasePaint(isStroke: boolean, isAdditive: boolean, isGradient: boolean): SkPaint {
    return getOrCreate(this.paints, Number(isStroke) + 2 * Number(isAdditive) + 4 * Number(isGradient), () => {
      const paint = this.skia.Paint()
      paint.setAntiAlias(true)
      paint.setDither(isGradient)
      paint.setStrokeCap(ROUND_CAP)
      paint.setStrokeJoin(ROUND_JOIN)
      if (isStroke)
        paint.setStyle(STROKE_STYLE)
      if (isAdditive)
        paint.setBlendMode(PLUS_BLEND_MODE)
      return paint
    })
  }

  private getShader(gradient: Gradient): SkShader {
    const key = getOrCreate(this.gradientKeys, gradient, () => JSON.stringify(gradient))
    return getOrCreate(this.shaders, key, () => {
      const colors = gradient.colors.map(color => this.getColor(color))
      const positions = gradient.positions ? [...gradient.positions] : null
      return gradient.type === 'linear'
        ? this.skia.Shader.MakeLinearGradient({ x: gradient.x1, y: gradient.y1 }, { x: gradient.x2, y: gradient.y2 }, colors, positions, CLAMP_TILE_MODE)
        : this.skia.Shader.MakeRadialGradient({ x: gradient.x, y: gradient.y }, gradient.radius, colors, positions, CLAMP_TILE_MODE)
    })
  }
}

interface Cache<Key, Value> {
  get: (key: Key) => Value | undefined
  set: (key: Key, value: Value) => unknown
}

export function getOrCreate<Key, Value>(cache: Cache<Key, Value>, key: Key, create: () => Value): Value {
  let value = cache.get(key)
  if (value === undefined) {
    value = create()
    cache.set(key, value)
  }
  return value
}
