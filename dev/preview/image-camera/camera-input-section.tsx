import { useStore } from 'zustand'

import { PanelChoice } from '@dev/control-panel/panel-controls'

import type { CameraInput, CameraInputStore } from './camera-input'
import type { ReactNode } from 'react'

function chooseVideoFile(inputStore: CameraInputStore): void {
  const picker = Object.assign(document.createElement('input'), { type: 'file', accept: 'video/*' })
  picker.onchange = () => {
    const file = picker.files?.[0]
    if (file)
      inputStore.setState({ input: { kind: 'video', url: URL.createObjectURL(file) } })
  }
  picker.click()
}

export function CameraInputSection({ inputStore }: { inputStore: CameraInputStore }): ReactNode {
  const kind = useStore(inputStore, state => state.input.kind)
  return (
    <PanelChoice<CameraInput['kind']>
      key={kind}
      title="Camera input"
      options={{ 'Synthetic jumper': 'synthetic', 'Webcam': 'webcam', 'Video file': 'video' }}
      getValue={() => kind}
      setValue={newKind => newKind === 'video' ? chooseVideoFile(inputStore) : inputStore.setState({ input: { kind: newKind } })}
    />
  )
}
