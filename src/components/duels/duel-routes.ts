import type { Href } from 'expo-router'

export function getDuelHref(duelId: string): Href {
  return { pathname: '/duel/[duelId]', params: { duelId } }
}
