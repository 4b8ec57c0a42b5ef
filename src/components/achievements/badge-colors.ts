/** The light end of the face's gradient, its dark end, and the plain rim. */
export const BADGE_COLORS = {
  green: { light: '#34D399', dark: '#047857', rim: '#065F46' },
  orange: { light: '#FBBF24', dark: '#EA580C', rim: '#C2410C' },
  violet: { light: '#C084FC', dark: '#6D28D9', rim: '#5B21B6' },
  blue: { light: '#38BDF8', dark: '#2563EB', rim: '#1E40AF' },
  sunset: { light: '#FDBA74', dark: '#DB2777', rim: '#9D174D' },
  teal: { light: '#2DD4BF', dark: '#0E7490', rim: '#155E75' },
  rose: { light: '#FB7185', dark: '#BE123C', rim: '#9F1239' },
  lime: { light: '#A3E635', dark: '#4D7C0F', rim: '#3F6212' },
  indigo: { light: '#818CF8', dark: '#4338CA', rim: '#3730A3' },
  fuchsia: { light: '#E879F9', dark: '#A21CAF', rim: '#86198F' },
} as const

/** Gradient stops of the rim at tiers 2 and 3. */
export const METAL_COLORS = {
  2: ['#F8FAFC', '#A8B3C4', '#E2E8F0', '#64748B'],
  3: ['#FEF9C3', '#F5B81F', '#FDE68A', '#B45309'],
} as const
