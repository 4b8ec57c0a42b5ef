export interface TimeOfDay {
  hour: number
  minute: number
}

/** `time` is `HH:mm`. */
export function parseTimeOfDay(time: string): TimeOfDay {
  const [hour, minute] = time.split(':').map(Number)
  return { hour, minute }
}

export function formatTimeOfDay({ hour, minute }: TimeOfDay): string {
  return [hour, minute].map(part => String(part).padStart(2, '0')).join(':')
}
