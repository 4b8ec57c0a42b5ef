import { darkColors } from '@/theme/colors'

export const PROMPT_TONES = {
  neutral: { background: 'rgba(9, 9, 11, 0.82)', foreground: darkColors.text },
  warning: { background: darkColors.warning, foreground: darkColors.onAccent },
  success: { background: darkColors.success, foreground: darkColors.onAccent },
} as const
