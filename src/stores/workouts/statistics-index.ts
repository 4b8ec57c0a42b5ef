import { z } from 'zod'

import { toLocalMonth } from '@/domain/local-date'
import { computeStatisticsTable, mergeStatisticsTables, statisticsInputSchema, statisticsTableSchema } from '@/domain/workout-statistics'
import { readRecord } from '@/stores/persistence/read-record'

import type { WorkoutRecords } from './workout-records'
import type { LocalDate } from '@/domain/local-date'
import type { StatisticsPeriod } from '@/domain/workout-history'
import type { StatisticsTable } from '@/domain/workout-statistics'
import type { KeyValueStorage } from '@/services/storage/key-value-storage'

/**
 * Statistics per day, month, year and all time. Each period is merged from the periods inside it,
 * so a change costs the same however long the history is.
 */
export interface StatisticsIndex {
  getTable: (period: StatisticsPeriod) => StatisticsTable | undefined
  /** Runs `writeWorkouts`, then recomputes `localDates`, also when it throws. */
  updateDates: (localDates: LocalDate[], writeWorkouts: () => void) => void
}

/** Each month is cached under one key. A missing or damaged cache is rebuilt from the workouts. */
const CACHE_KEY_PREFIX = 'statistics:'

const monthCacheSchema = z.object({
  total: statisticsTableSchema,
  // Validating every day's table would dominate the launch time.
  days: z.record(z.string(), z.custom<StatisticsTable>()),
})

function getYear(month: string): string {
  return month.slice(0, 'yyyy'.length)
}

function listUnique(values: string[]): string[] {
  return [...new Set(values)]
}

export function openStatisticsIndex(storage: KeyValueStorage, records: WorkoutRecords): StatisticsIndex {
  const tables = new Map<StatisticsPeriod, StatisticsTable>()
  const childTablesByPeriod = new Map<StatisticsPeriod, Record<StatisticsPeriod, StatisticsTable>>()

  function setTable(period: StatisticsPeriod, parentPeriod: StatisticsPeriod, table: StatisticsTable): void {
    tables.set(period, table)
    const childTables = childTablesByPeriod.get(parentPeriod) ?? {}
    childTables[period] = table
    childTablesByPeriod.set(parentPeriod, childTables)
  }

  function mergeChildren(period: StatisticsPeriod): StatisticsTable {
    return mergeStatisticsTables(Object.values(childTablesByPeriod.get(period) ?? {}))
  }

  function recomputeYears(years: string[]): void {
    for (const year of years)
      setTable(year, 'all', mergeChildren(year))
    tables.set('all', mergeChildren('all'))
  }

  function writeMonthCache(month: string): void {
    try {
      storage.set(CACHE_KEY_PREFIX + month, JSON.stringify({ total: tables.get(month), days: childTablesByPeriod.get(month) }))
    }
    catch (error) {
      // The workouts are already stored, and the next launch rebuilds a missing cache.
      console.warn(`caching the statistics of ${month} failed`, error)
    }
  }

  function recomputeDates(localDates: LocalDate[]): void {
    for (const localDate of localDates)
      setTable(localDate, toLocalMonth(localDate), mergeStatisticsTables(records.readWorkoutsOnDate(localDate, statisticsInputSchema).map(computeStatisticsTable)))

    const months = listUnique(localDates.map(toLocalMonth))
    for (const month of months)
      setTable(month, getYear(month), mergeChildren(month))
    recomputeYears(listUnique(months.map(getYear)))

    for (const month of months)
      writeMonthCache(month)
  }

  function loadMonth(month: string): void {
    const cache = readRecord(storage, CACHE_KEY_PREFIX + month, monthCacheSchema)
    if (cache === undefined)
      return
    setTable(month, getYear(month), cache.total)
    for (const [localDate, table] of Object.entries(cache.days))
      setTable(localDate, month, table)
  }

  const storedDates = records.listDates()
  const storedMonths = listUnique(storedDates.map(toLocalMonth))
  storedMonths.forEach(loadMonth)
  recomputeDates(storedDates.filter(localDate => !tables.has(localDate)))
  recomputeYears(listUnique(storedMonths.map(getYear)))

  return {
    getTable: period => tables.get(period),
    updateDates(localDates, writeWorkouts) {
      // Without its cache, a month is rebuilt at the next launch if the app is killed during the write.
      for (const month of listUnique(localDates.map(toLocalMonth)))
        storage.remove(CACHE_KEY_PREFIX + month)
      try {
        writeWorkouts()
      }
      finally {
        recomputeDates(listUnique(localDates))
      }
    },
  }
}
