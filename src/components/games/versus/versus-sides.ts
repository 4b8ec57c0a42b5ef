/** Indexed by `PlayerIndex`. The colours match the two skeletons. */
export const SIDE_STYLES = [
  { name: 'Left', color: '#FB923C', light: '#FED7AA', dark: '#C2410C' },
  { name: 'Right', color: '#38BDF8', light: '#BAE6FD', dark: '#0369A1' },
] as const

export type SideStyle = typeof SIDE_STYLES[number]
