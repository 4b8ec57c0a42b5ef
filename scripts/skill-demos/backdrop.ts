import { locateOnFoot } from './skeleton'
import { computeSmoothstep, createFractions } from './vector'

import type { Camera } from './camera'
import type { Skeleton } from './skeleton'
import type { Vector } from './vector'
import type { SkillLevel } from '@/domain/skill-catalogue'

/** Flat colours, because H.264 turns wide gradients into bands. */
const PALETTES: Record<SkillLevel, { wall: string, disc: string, floor: string, mat: string }> = {
  1: { wall: '#0B4F4A', disc: '#11665F', floor: '#083B38', mat: '#178278' },
  2: { wall: '#1C3578', disc: '#27479A', floor: '#15285C', mat: '#3760C4' },
  3: { wall: '#45217A', disc: '#5A2E9C', floor: '#33185C', mat: '#7543C4' },
}
const MAT_CENTRE: Vector = [0, 0, 0.08]
const MAT_RADIUS = 0.82

/** The SVG `points` of the shadow that `points` cast straight down. */
function projectOntoFloor(points: Vector[], camera: Camera): string {
  return points.map(([x, , z]) => camera.project([x, 0, z]).slice(0, 2).join()).join(' ')
}

function createFloorEllipse([x, , z]: Vector, radiusX: number, radiusZ: number): Vector[] {
  return createFractions(72).map(fraction => [x + radiusX * Math.cos(2 * Math.PI * fraction), 0, z + radiusZ * Math.sin(2 * Math.PI * fraction)])
}

/** The studio and the shadows on its floor, in a unit square. */
export function createBackdropSvg(level: SkillLevel, camera: Camera, skeleton: Skeleton, ropePoints: Vector[]): string {
  const palette = PALETTES[level]
  const drawPolygon = (points: Vector[], attributes: string): string => `<polygon points="${projectOntoFloor(points, camera)}" ${attributes}/>`
  const [matX, , matZ] = MAT_CENTRE
  // A fixed cross on the mat shows how far the feet travel.
  const guideLines: Vector[][] = [[[matX - 0.7, 0, matZ], [matX + 0.7, 0, matZ]], [[matX, 0, matZ - 0.7], [matX, 0, matZ + 0.7]]]
  const footShadows = skeleton.legs.map(({ foot }) => drawPolygon(
    createFloorEllipse(locateOnFoot(foot, -0.03, 0), 0.1, 0.19),
    `fill="url(#shadow)" opacity="${1 - 0.75 * computeSmoothstep(0, 0.2, foot.clearance)}"`,
  ))
  const ropeHeight = Math.min(...ropePoints.map(point => point[1]))

  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1 1">
    <radialGradient id="shadow"><stop offset="0.3" stop-opacity="0.6"/><stop offset="1" stop-opacity="0"/></radialGradient>
    <rect width="1" height="1" fill="${palette.wall}"/>
    <circle cx="0.5" cy="0.48" r="0.39" fill="${palette.disc}"/>
    <rect y="0.79" width="1" height="0.21" fill="${palette.floor}"/>
    ${drawPolygon(createFloorEllipse(MAT_CENTRE, MAT_RADIUS, MAT_RADIUS), `fill="${palette.mat}"`)}
    ${guideLines.map(line => drawPolygon(line, 'stroke="#fff" stroke-opacity="0.22" stroke-width="0.003" stroke-linejoin="round"')).join('')}
    ${drawPolygon(createFloorEllipse(skeleton.pelvis, 0.42, 0.42), 'fill="url(#shadow)" opacity="0.45"')}
    ${footShadows.join('')}
    <polyline points="${projectOntoFloor(ropePoints, camera)}" fill="none" stroke="#000" stroke-width="0.005" opacity="${0.25 * (1 - computeSmoothstep(0, 0.7, ropeHeight))}"/>
  </svg>`
}
