import { FOX } from '@/components/games/scene/fox'

import { FROG } from './characters/frog'
import { PANDA } from './characters/panda'
import { PENGUIN } from './characters/penguin'
import { RABBIT } from './characters/rabbit'

import type { Character } from '@/components/games/scene/character'

export interface StagePalette {
  /** From the top of the screen to the horizon. */
  sky: readonly string[]
  /** The disc behind the companion, from top to bottom. */
  disc: readonly [string, string]
  farHills: string
  ground: string
  light: string
  /** Stands out against `disc`. */
  rope: string
}

export interface Companion {
  name: string
  species: string
  character: Character
  palette: StagePalette
  /** SVG path data of what stands at the sides of its stage: about 100 tall, with its base at the origin. */
  plantPath: string
}

export const MYSTERY_PALETTE: StagePalette = { sky: ['#020617', '#17123F', '#43319A'], disc: ['#C7D2FE', '#7C6FF0'], farHills: '#2A2170', ground: '#110D33', light: '#A5B4FC', rope: '#FBBF24' }

const PINE_PATH = 'M0-104L17-72H9L25-42H14L33-10H4V4H-4V-10H-33L-14-42H-25L-9-72H-17Z'
const BAMBOO_PATH = 'M-3 4V-28H3V4ZM-3-30V-62H3V-30ZM-3-64V-104H3V-64ZM3-63Q16-80 34-76Q20-62 3-63ZM-3-80Q-12-98-29-99Q-20-82-3-80ZM-3-30Q-16-46-33-42Q-20-28-3-30ZM3-92Q10-108 24-111Q19-95 3-92ZM13 4V-20H17V4ZM13-22V-46H17V-22ZM17-30Q26-42 38-39Q29-28 17-30Z'
const TULIP_PATH = 'M-2 4V-66Q-17-68-16-98L-7-88L0-102L7-88L16-98Q17-68 2-66V4ZM-2 0Q-26-10-28-50Q-6-36-2-12ZM2 0Q24-6 29-40Q8-30 2-10Z'
const REED_PATH = 'M-1.5 4V-66Q-6-66-6-72V-92Q-6-98-1-98V-108H1V-98Q6-98 6-92V-72Q6-66 1.5-66V4ZM-4 4Q-10-44-30-66Q-16-36-11 4ZM5 4Q10-36 30-54Q17-28 12 4Z'
const ICE_PATH = 'M-36 4L-26-38L-17-30L-4-92L8-66L13-72L24-24L30-30L38 4Z'

export const COMPANIONS: readonly Companion[] = [
  {
    name: 'Clover',
    species: 'rabbit',
    character: RABBIT,
    plantPath: TULIP_PATH,
    palette: { sky: ['#0C0418', '#4A1150', '#D0467F'], disc: ['#FDBA9A', '#F0609B'], farHills: '#7A1F5E', ground: '#2A0B2E', light: '#F9A8D4', rope: '#FEF08A' },
  },
  {
    name: 'Bao',
    species: 'panda',
    character: PANDA,
    plantPath: BAMBOO_PATH,
    palette: { sky: ['#01100E', '#064038', '#1FA67A'], disc: ['#D9F99D', '#4AD295'], farHills: '#0B6650', ground: '#04251F', light: '#A7F3D0', rope: '#EF4444' },
  },
  {
    name: 'Ember',
    species: 'fox',
    character: FOX,
    plantPath: PINE_PATH,
    palette: { sky: ['#0D0620', '#4C1662', '#E8603C'], disc: ['#FEF0B0', '#FBBF5C'], farHills: '#83235A', ground: '#260B2C', light: '#FDBA74', rope: '#3B82F6' },
  },
  {
    name: 'Puddle',
    species: 'frog',
    character: FROG,
    plantPath: REED_PATH,
    palette: { sky: ['#020C18', '#0A3550', '#1596A8'], disc: ['#FFFDE8', '#FDE68A'], farHills: '#0D5C70', ground: '#05202E', light: '#BEF264', rope: '#8B5CF6' },
  },
  {
    name: 'Pebble',
    species: 'penguin',
    character: PENGUIN,
    plantPath: ICE_PATH,
    palette: { sky: ['#030920', '#122E6E', '#3B8FE8'], disc: ['#E6FBFF', '#7DD3FC'], farHills: '#2456AE', ground: '#0A1A45', light: '#BAE6FD', rope: '#F43F5E' },
  },
]
