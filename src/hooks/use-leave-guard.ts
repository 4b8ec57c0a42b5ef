import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useRef } from 'react'

/**
 * While `isGuarded`, a back gesture or any other removal of the screen calls `onAttempt` instead.
 * The returned function runs a navigation that the guard lets through.
 */
export function useLeaveGuard(isGuarded: boolean, onAttempt: () => void): (navigate: () => void) => void {
  const navigation = useNavigation()
  const isLeavingRef = useRef(false)

  usePreventRemove(isGuarded, ({ data }) => isLeavingRef.current ? navigation.dispatch(data.action) : onAttempt())

  return (navigate) => {
    isLeavingRef.current = true
    navigate()
  }
}
