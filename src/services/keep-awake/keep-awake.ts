export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. Each holder passes its own `tag`. */
  acquire: (tag: string) => () => void
}
