import { useState } from 'react'

import { PanelActions, PanelChoice } from './panel-controls'

import type { CameraControls, PlayerIndex, PlayerPosition } from '@dev/stand-ins/camera/camera-controls'
import type { ReactNode } from 'react'

const POSITIONS: Record<string, PlayerPosition> = {
  'In view': 'fullBody',
  'Too near': 'tooNear',
  'Too far': 'tooFar',
  'Feet hidden': 'feetHidden',
  'Out of view': 'outOfView',
}

function JumperControls({ camera, playerIndex }: { camera: CameraControls, playerIndex: PlayerIndex }): ReactNode {
  return (
    <>
      <PanelActions
        title="Jumper"
        actions={{
          'Jump once': () => camera.jump(1, { playerIndex }),
          'Jump 20 times': () => camera.jump(20, { playerIndex }),
          'Skip slowly': () => camera.jumpEndlessly({ playerIndex, pacePerMin: 80 }),
          'Skip': () => camera.jumpEndlessly({ playerIndex }),
          'Skip fast': () => camera.jumpEndlessly({ playerIndex, pacePerMin: 180 }),
          'Squat 5 times': () => camera.perform({ movement: 'squat', repetitionCount: 5 }, playerIndex),
          'Stand still': () => camera.stand(playerIndex),
        }}
      />
      <PanelChoice
        title="Jumper's position"
        options={POSITIONS}
        getValue={() => camera.store.getState().positions[playerIndex]}
        setValue={position => camera.setPosition(position, playerIndex)}
      />
    </>
  )
}

export function CameraSection({ camera }: { camera: CameraControls }): ReactNode {
  const [playerIndex, setPlayerIndex] = useState<PlayerIndex>(0)
  const { getState } = camera.store
  return (
    <>
      <PanelChoice<PlayerIndex> title="Player" options={{ 'Solo or left': 0, 'Right': 1 }} getValue={() => playerIndex} setValue={setPlayerIndex} />
      <JumperControls key={playerIndex} camera={camera} playerIndex={playerIndex} />
      <PanelChoice
        title="Camera permission"
        options={{ 'Not asked': 'undetermined', 'Allowed': 'granted', 'Denied': 'denied' } as const}
        getValue={() => getState().permissionStatus}
        setValue={camera.setPermissionStatus}
      />
      <PanelChoice
        title="Answer to the camera prompt"
        options={{ Allow: 'granted', Deny: 'denied' } as const}
        getValue={() => getState().permissionOutcome}
        setValue={camera.setPermissionOutcome}
      />
      <PanelChoice title="Frame rate" options={{ '30 fps': 30, '12 fps': 12 }} getValue={() => getState().frameRateFps} setValue={camera.setFrameRate} />
      <PanelActions
        title="Camera failure"
        actions={{
          'Camera unavailable': () => camera.fail('cameraUnavailable'),
          'Unsupported device': () => camera.fail('unsupportedDevice'),
          'Model failure': () => camera.fail('modelFailed'),
        }}
      />
    </>
  )
}
