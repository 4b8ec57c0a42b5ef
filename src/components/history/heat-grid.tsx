import { View } from 'react-native'
import Svg, { Rect } from 'react-native-svg'

import { useTheme } from '@/theme/theme'

import type { HeatmapDay } from '@/domain/heatmap'
import type { LocalDate } from '@/domain/local-date'
import type { ReactNode } from 'react'

interface HeatGridProps {
  days: HeatmapDay[]
  columnCount: number
  rowCount: number
  getCell: (dayIndex: number) => { columnIndex: number, rowIndex: number }
  /** Outlined. Later days are faded. */
  today: LocalDate
}

const CELL_PITCH = 10
const CELL_SIZE = 8
const CELL_MARGIN = (CELL_PITCH - CELL_SIZE) / 2

/** One square per day, scaled to the width of its parent. */
export function HeatGrid({ days, columnCount, rowCount, getCell, today }: HeatGridProps): ReactNode {
  const { colors } = useTheme()
  return (
    <View style={{ aspectRatio: columnCount / rowCount }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${columnCount * CELL_PITCH} ${rowCount * CELL_PITCH}`} aria-hidden>
        {days.map(({ localDate, level }, dayIndex) => {
          const { columnIndex, rowIndex } = getCell(dayIndex)
          return (
            <Rect
              key={localDate}
              x={columnIndex * CELL_PITCH + CELL_MARGIN}
              y={rowIndex * CELL_PITCH + CELL_MARGIN}
              width={CELL_SIZE}
              height={CELL_SIZE}
              rx={2}
              fill={colors.heatLevels[level]}
              opacity={localDate > today && level === 0 ? 0.55 : 1}
              stroke={localDate === today ? colors.text : undefined}
              strokeWidth={0.9}
            />
          )
        })}
      </Svg>
    </View>
  )
}
