import { runInNewContext } from 'node:vm'

/** What the worklets Babel plugin attaches to a function that has the 'worklet' directive. */
interface Worklet {
  __closure: Record<string, unknown>
  __initData: { code: string }
}

function isWorklet(value: unknown): value is Worklet {
  return typeof value === 'function' && '__workletHash' in value
}

function isObject(value: unknown): value is object {
  return typeof value === 'object' && value !== null
}

/**
 * Lists the paths of the values that `root` captures, at any depth, and that a worklet runtime cannot
 * use: functions without the directive, and bindings that were still undefined when captured.
 * `hostCaptures` names the captures that are native objects or are called through `scheduleOnRN`.
 */
export function findNonWorkletCaptures(root: unknown, hostCaptures: string[]): string[] {
  function visitValue(value: unknown, path: string[]): string[] {
    const children = isWorklet(value) ? value.__closure : value
    if (!isObject(children))
      return typeof value === 'function' || value === undefined ? [path.join('.')] : []
    return Object.entries(children)
      .filter(([name]) => !hostCaptures.includes(name))
      .flatMap(([name, child]) => visitValue(child, [...path, name]))
  }
  return visitValue(root, [])
}

/** Rebuilds `worklet` outside its module, as react-native-worklets does on the camera thread. */
export function copyToWorkletRuntime<Type>(worklet: Type, hostCaptures: string[]): Type {
  function copyValue(value: unknown): unknown {
    if (isWorklet(value))
      return runInNewContext(`(${value.__initData.code})`).bind({ __closure: copyValue(value.__closure) })
    if (typeof value === 'function')
      throw new TypeError(`${value.name} is captured by a worklet but has no 'worklet' directive`)
    if (Array.isArray(value))
      return value.map(copyValue)
    return isObject(value)
      ? Object.fromEntries(Object.entries(value).map(([name, child]) => [name, hostCaptures.includes(name) ? child : copyValue(child)]))
      : value
  }
  return copyValue(worklet) as Type
}
