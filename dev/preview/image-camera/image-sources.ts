import type { ClockDriver } from '@dev/preview/clock-driver'
import type { ManualClock } from '@test/manual-clock'

/** Yields `video` each time it shows a new frame, with the clock at that frame's time. */
export type ImageSource = AsyncGenerator<HTMLVideoElement>

/** Shorter than a frame at 30 fps, so that no frame is skipped. */
const SEEK_STEP_SEC = 0.03

function waitForEvent(video: HTMLVideoElement, eventName: 'loadeddata' | 'seeked'): Promise<unknown> {
  return new Promise((resolve, reject) => {
    video.addEventListener(eventName, resolve, { once: true })
    video.onerror = () => reject(new Error(`The browser could not decode the video: ${video.error?.message}`))
  })
}

function getFrameTimeMs(video: HTMLVideoElement): number {
  const frame = new VideoFrame(video)
  const timestampUs = frame.timestamp
  frame.close()
  return timestampUs / 1000
}

function waitForDuration(durationMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationMs))
}

export async function* readWebcam(): ImageSource {
  const stream = await navigator.mediaDevices.getUserMedia({ video: { width: 1280, height: 720, frameRate: 30 } })
  try {
    const video = Object.assign(document.createElement('video'), { srcObject: stream, muted: true })
    await video.play()
    while (stream.active) {
      await new Promise(resolve => video.requestVideoFrameCallback(resolve))
      yield video
    }
  }
  finally {
    stream.getTracks().forEach(track => track.stop())
  }
}

export async function openVideoFile(url: string): Promise<HTMLVideoElement> {
  const video = Object.assign(document.createElement('video'), { src: url, muted: true, preload: 'auto' })
  await waitForEvent(video, 'loadeddata')
  return video
}

/**
 * Steps through `video` from its current position. The video drives the clock meanwhile, so the app
 * sees every frame at its true time however slow inference is; it never runs faster than real time.
 */
export async function* readVideoFile(video: HTMLVideoElement, clock: ManualClock, clockDriver: ClockDriver): ImageSource {
  const previousRate = clockDriver.getRate()
  clockDriver.setRate(0)
  try {
    let frameTimeMs = getFrameTimeMs(video)
    let shownAtMs = performance.now()
    yield video
    while (video.currentTime + SEEK_STEP_SEC < video.duration) {
      video.currentTime += SEEK_STEP_SEC
      await waitForEvent(video, 'seeked')
      const intervalMs = getFrameTimeMs(video) - frameTimeMs
      if (intervalMs <= 0)
        continue
      await waitForDuration(shownAtMs + intervalMs - performance.now())
      frameTimeMs += intervalMs
      shownAtMs = performance.now()
      clock.advanceBy(intervalMs)
      yield video
    }
  }
  finally {
    clockDriver.setRate(previousRate)
  }
}
