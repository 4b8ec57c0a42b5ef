import { createCenterProbe, recordCenterProbe, takeCenterProbeRoi } from './center-probe'
import { createContinuityFilter, filterPose } from './continuity-filter'
import { computeCrop } from './pose-crop'
import { decodePose } from './pose-decoder'
import { MIN_POSE_PRESENCE } from './pose-frame'
import { computeRoiOffset, computeSideRatio, followRoi, smoothRoi } from './roi-follower'
import { listSearchRois } from './roi-search'
import { createTrackingAnchor, matchesAnchor, takeAnchorProbeRoi, updateAnchor } from './tracking-anchor'

import type { CenterProbe } from './center-probe'
import type { ContinuityFilter } from './continuity-filter'
import type { Crop, Lane, Roi } from './pose-crop'
import type { PoseEstimate, PoseModelOutput } from './pose-decoder'
import type { PoseFrame } from './pose-frame'
import type { TrackingAnchor } from './tracking-anchor'

interface Acquisition {
  kind: 'acquiring'
  frameCount: number
  confidentFrameCount: number
  /** Reported once the candidate passes the gate, so that a jump under way is not lost. */
  poses: PoseFrame[]
}

interface Track {
  kind: 'tracking'
  /** The person's smoothed ROI. */
  personRoi: Roi
  /** The crop's ROI, which follows `personRoi` with hysteresis. */
  heldRoi: Roi
  lastSeenMs: number
  lastStandingMs: number
  /** Set when the next crop looks for another person instead of showing `heldRoi`. */
  probe: 'anchor' | 'center' | null
  continuity: ContinuityFilter
}

/** Finds and follows one person with one model run per frame. */
export interface PoseTracker {
  aspectRatio: number
  lane: Lane
  searchRois: Roi[]
  searchIndex: number
  searchFrameCount: number
  phase: { kind: 'searching' } | Acquisition | Track
  anchor: TrackingAnchor
  centerProbe: CenterProbe
  /** The window that the model must see in the next frame. */
  crop: Crop
}

const GATE_PRESENCE = 0.8
const GATE_FRAME_COUNT = 5
const MAX_ACQUISITION_FRAME_COUNT = 12
/** A crop further from the person than this gives landmarks too biased to measure a lift. */
const MAX_USABLE_OFFSET = 0.12
const MAX_USABLE_SIDE_RATIO = 1.3
/** One search frame in this many retries the most probable ROI. */
const SEARCH_RETRY_INTERVAL = 3
/** How long the ROI is held over frames without the person, such as a blurred or occluded one. */
const LOSS_TIMEOUT_MS = 200
/** A body that does not stand for this long is a false detection, or is not about to jump. */
const STANDING_TIMEOUT_MS = 2000

export function createPoseTracker(aspectRatio: number, lane: Lane): PoseTracker {
  'worklet'
  const searchRois = listSearchRois(aspectRatio, lane)
  return {
    aspectRatio,
    lane,
    searchRois,
    searchIndex: 0,
    searchFrameCount: 0,
    phase: { kind: 'searching' },
    anchor: createTrackingAnchor(),
    centerProbe: createCenterProbe(searchRois[0]),
    crop: computeCrop(searchRois[0], aspectRatio, lane),
  }
}

/** Call when the tracked person has jumped: they are the player, wherever they stand. */
export function confirmPlayer(tracker: PoseTracker): void {
  'worklet'
  tracker.centerProbe.isEnabled = false
}

function createAcquisition(): Acquisition {
  'worklet'
  return { kind: 'acquiring', frameCount: 0, confidentFrameCount: 0, poses: [] }
}

function setNextRoi(tracker: PoseTracker, roi: Roi): void {
  'worklet'
  tracker.crop = computeCrop(roi, tracker.aspectRatio, tracker.lane)
}

function advanceSearch(tracker: PoseTracker): void {
  'worklet'
  tracker.phase = { kind: 'searching' }
  tracker.searchFrameCount++
  const retryRoi = tracker.anchor.roi ?? (tracker.searchFrameCount > tracker.searchRois.length ? tracker.searchRois[0] : null)
  if (retryRoi !== null && tracker.searchFrameCount % SEARCH_RETRY_INTERVAL === 0) {
    setNextRoi(tracker, retryRoi)
    return
  }
  tracker.searchIndex = (tracker.searchIndex + 1) % tracker.searchRois.length
  setNextRoi(tracker, tracker.searchRois[tracker.searchIndex])
}

function restartSearch(tracker: PoseTracker): void {
  'worklet'
  tracker.phase = { kind: 'searching' }
  tracker.searchIndex = 0
  tracker.searchFrameCount = 0
  tracker.anchor.dwell = null
  tracker.centerProbe = createCenterProbe(tracker.searchRois[0])
  setNextRoi(tracker, tracker.searchRois[0])
}

function startTrack(tracker: PoseTracker, roi: Roi, timestampMs: number): void {
  'worklet'
  setNextRoi(tracker, followRoi(tracker.crop.roi, roi))
  tracker.phase = {
    kind: 'tracking',
    personRoi: roi,
    heldRoi: tracker.crop.roi,
    lastSeenMs: timestampMs,
    lastStandingMs: timestampMs,
    probe: null,
    continuity: createContinuityFilter(roi, timestampMs),
  }
}

/** The model also reports bodies in the black padding, so the hips must lie in the lane. */
function isPersonPresent(tracker: PoseTracker, { presence, roi }: PoseEstimate): boolean {
  'worklet'
  const x = roi.centerX / tracker.aspectRatio
  return presence >= MIN_POSE_PRESENCE && x >= tracker.lane.minX && x <= tracker.lane.maxX
}

function isConfident(estimate: PoseEstimate): boolean {
  'worklet'
  return estimate.presence >= GATE_PRESENCE && estimate.isStanding
}

function isCropUsable(cropRoi: Roi, personRoi: Roi): boolean {
  'worklet'
  return computeRoiOffset(personRoi, cropRoi) <= MAX_USABLE_OFFSET && computeSideRatio(personRoi, cropRoi) <= MAX_USABLE_SIDE_RATIO
}

function stepAcquisition(tracker: PoseTracker, acquisition: Acquisition, estimate: PoseEstimate, pose: PoseFrame): PoseFrame[] {
  'worklet'
  acquisition.frameCount++
  if (pose.landmarks === null || acquisition.frameCount > MAX_ACQUISITION_FRAME_COUNT) {
    advanceSearch(tracker)
    return [{ ...pose, landmarks: null }]
  }
  acquisition.confidentFrameCount = isConfident(estimate) ? acquisition.confidentFrameCount + 1 : 0
  if (isConfident(estimate) && isCropUsable(tracker.crop.roi, estimate.roi))
    acquisition.poses.push(pose)
  else
    acquisition.poses = []

  if (acquisition.confidentFrameCount >= GATE_FRAME_COUNT && acquisition.poses.length > 0) {
    startTrack(tracker, estimate.roi, pose.timestampMs)
    return acquisition.poses
  }
  // The model's ROI is biased towards the crop, so it converges only without hysteresis.
  tracker.phase = acquisition
  setNextRoi(tracker, estimate.zoomRoi ?? estimate.roi)
  return []
}

function isProbeMatch(tracker: PoseTracker, track: Track, estimate: PoseEstimate): boolean {
  'worklet'
  if (track.probe === 'center')
    return recordCenterProbe(tracker.centerProbe, estimate, track.personRoi)
  const isOtherPerson = computeRoiOffset(estimate.roi, track.personRoi) > MAX_USABLE_OFFSET
  return isConfident(estimate) && isOtherPerson && matchesAnchor(tracker.anchor, estimate.roi)
}

function stepProbe(tracker: PoseTracker, track: Track, estimate: PoseEstimate, pose: PoseFrame): PoseFrame[] {
  'worklet'
  if (isProbeMatch(tracker, track, estimate)) {
    // The anchor marks the previous person, and must not draw the tracker back to them.
    if (track.probe === 'center')
      tracker.anchor = createTrackingAnchor()
    return stepAcquisition(tracker, createAcquisition(), estimate, pose)
  }
  track.probe = null
  setNextRoi(tracker, track.heldRoi)
  return []
}

function planTrackCrop(tracker: PoseTracker, track: Track, timestampMs: number): void {
  'worklet'
  const anchorRoi = takeAnchorProbeRoi(tracker.anchor, track.personRoi, timestampMs)
  const probeRoi = anchorRoi ?? takeCenterProbeRoi(tracker.centerProbe, track.personRoi, timestampMs)
  if (probeRoi !== null)
    track.probe = anchorRoi === null ? 'center' : 'anchor'
  setNextRoi(tracker, probeRoi ?? track.heldRoi)
}

function stepTrack(tracker: PoseTracker, track: Track, estimate: PoseEstimate, pose: PoseFrame): PoseFrame[] {
  'worklet'
  const { timestampMs } = pose
  if (estimate.isStanding)
    track.lastStandingMs = timestampMs
  if (pose.landmarks === null || timestampMs - track.lastStandingMs > STANDING_TIMEOUT_MS) {
    if (timestampMs - track.lastSeenMs > LOSS_TIMEOUT_MS)
      restartSearch(tracker)
    // Older poses cannot be reported after this one.
    track.continuity.withheldPoses = []
    return [{ ...pose, landmarks: null }]
  }
  const poses = filterPose(track.continuity, pose, estimate.roi)
  if (poses.length === 0)
    return poses
  track.personRoi = smoothRoi(track.personRoi, estimate.roi, timestampMs - track.lastSeenMs)
  track.heldRoi = computeCrop(followRoi(track.heldRoi, track.personRoi), tracker.aspectRatio, tracker.lane).roi
  track.lastSeenMs = timestampMs
  updateAnchor(tracker.anchor, track.personRoi, timestampMs)
  planTrackCrop(tracker, track, timestampMs)
  return poses
}

/**
 * Takes the model's `output` for `tracker.crop` and sets the next crop. Returns the poses that are
 * now settled, oldest first: usually this frame's, none during acquisition, and several at its end.
 */
export function stepPoseTracker(tracker: PoseTracker, output: PoseModelOutput, timestampMs: number): PoseFrame[] {
  'worklet'
  const { aspectRatio, phase } = tracker
  const estimate = decodePose(output, tracker.crop.roi, aspectRatio)
  const landmarks = isPersonPresent(tracker, estimate) ? estimate.landmarks : null
  const pose = { timestampMs, aspectRatio, presence: estimate.presence, landmarks }
  if (phase.kind === 'tracking')
    return phase.probe === null ? stepTrack(tracker, phase, estimate, pose) : stepProbe(tracker, phase, estimate, pose)
  return stepAcquisition(tracker, phase.kind === 'acquiring' ? phase : createAcquisition(), estimate, pose)
}
