const countFormat = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 0 })

/** `1,024` */
export function formatCount(count: number): string {
  return countFormat.format(count)
}

/** `1 jump`, `1,024 jumps` */
export function formatQuantity(count: number, singularNoun: string): string {
  return `${formatCount(count)} ${singularNoun}${count === 1 ? '' : 's'}`
}

/** `0:38`, `7:18`, `1:02:05`. A partial second is dropped. */
export function formatDuration(durationSec: number): string {
  const hours = Math.floor(durationSec / 3600)
  const minutes = Math.floor(durationSec / 60) % 60
  const seconds = String(Math.floor(durationSec) % 60).padStart(2, '0')
  return hours > 0 ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`
}
