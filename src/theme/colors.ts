export const palette = {
  white: '#FFFFFF',
  black: '#000000',
  neutral: { 50: '#F7F7F8', 100: '#F4F4F5', 200: '#E4E4E7', 400: '#A1A1AA', 500: '#71717A', 600: '#52525B', 700: '#3F3F46', 800: '#27272A', 900: '#18181B', 950: '#09090B' },
  orange: { 50: '#FFF7ED', 200: '#FED7AA', 300: '#FDBA74', 400: '#FB923C', 500: '#F97316', 600: '#EA580C', 700: '#C2410C', 900: '#7C2D12', 950: '#431407' },
} as const

/** A colour for an icon or short text, with the surface that it has 4.5:1 contrast on. */
export interface Tint {
  foreground: string
  background: string
}

export type TintName = 'neutral' | 'orange' | 'sky' | 'green' | 'violet' | 'rose' | 'amber'

export interface ThemeColors {
  background: string
  surface1: string
  surface2: string
  surface3: string
  border: string
  text: string
  textSecondary: string
  /** The primary button's fill, and the text on it. */
  inverseSurface: string
  inverseText: string
  accent: string
  accentText: string
  /** Text and icons on an `accent` fill. */
  onAccent: string
  success: string
  warning: string
  danger: string
  scrim: string
  /** Heatmap fills from no activity to the most, and the text on each. */
  heatLevels: string[]
  onHeatLevels: string[]
  tints: Record<TintName, Tint>
}

export const lightColors: ThemeColors = {
  background: palette.neutral[50],
  surface1: palette.white,
  surface2: palette.neutral[100],
  surface3: palette.neutral[200],
  border: palette.neutral[200],
  text: palette.neutral[950],
  textSecondary: palette.neutral[600],
  inverseSurface: palette.neutral[950],
  inverseText: palette.white,
  accent: palette.orange[500],
  accentText: palette.orange[700],
  onAccent: palette.neutral[950],
  success: '#047857',
  warning: '#B45309',
  danger: '#DC2626',
  scrim: 'rgba(9, 9, 11, 0.5)',
  heatLevels: ['#EDEDEF', palette.orange[200], palette.orange[300], palette.orange[500], palette.orange[700]],
  onHeatLevels: [palette.neutral[600], palette.neutral[950], palette.neutral[950], palette.neutral[950], palette.white],
  tints: {
    neutral: { foreground: palette.neutral[600], background: palette.neutral[100] },
    orange: { foreground: palette.orange[700], background: '#FFEFDF' },
    sky: { foreground: '#0369A1', background: '#E0F2FE' },
    green: { foreground: '#047857', background: '#D1FAE5' },
    violet: { foreground: '#6D28D9', background: '#EDE9FE' },
    rose: { foreground: '#BE123C', background: '#FFE4E6' },
    amber: { foreground: '#92400E', background: '#FEF3C7' },
  },
}

export const darkColors: ThemeColors = {
  background: palette.black,
  surface1: palette.neutral[900],
  surface2: palette.neutral[800],
  surface3: palette.neutral[700],
  border: palette.neutral[800],
  text: palette.white,
  textSecondary: palette.neutral[400],
  inverseSurface: palette.white,
  inverseText: palette.neutral[950],
  accent: palette.orange[500],
  accentText: palette.orange[400],
  onAccent: palette.neutral[950],
  success: '#10B981',
  warning: '#F59E0B',
  danger: '#F87171',
  scrim: 'rgba(0, 0, 0, 0.72)',
  heatLevels: [palette.neutral[800], '#6B3315', '#B0480F', palette.orange[500], palette.orange[300]],
  onHeatLevels: [palette.neutral[400], palette.white, palette.white, palette.neutral[950], palette.neutral[950]],
  tints: {
    neutral: { foreground: palette.neutral[400], background: palette.neutral[800] },
    orange: { foreground: palette.orange[400], background: '#3A2416' },
    sky: { foreground: '#38BDF8', background: '#1B303C' },
    green: { foreground: '#34D399', background: '#1A332D' },
    violet: { foreground: '#A78BFA', background: '#2D293D' },
    rose: { foreground: '#FB7185', background: '#3A242A' },
    amber: { foreground: '#FBBF24', background: '#3A2E17' },
  },
}
