export const SKILL_LEVELS = [1, 2, 3] as const

export type SkillLevel = typeof SKILL_LEVELS[number]

export const SKILL_LEVEL_NAMES: Record<SkillLevel, string> = { 1: 'Beginner', 2: 'Intermediate', 3: 'Advanced' }

interface SkillDefinition {
  id: string
  name: string
  level: SkillLevel
  /** File name, without extension, of the demo video and its poster in src/assets/skills. */
  videoKey: string
  summary: string
  tips: readonly [string, string, string]
}

/** In teaching order. */
export const SKILLS = [
  {
    id: 'basicBounce',
    name: 'Basic bounce',
    level: 1,
    videoKey: 'basic-bounce',
    summary: 'Feet together, one small hop for each turn.',
    tips: ['Jump just high enough to clear the rope.', 'Land on the balls of your feet with soft knees.', 'Keep your elbows in and turn from the wrists.'],
  },
  {
    id: 'alternateFoot',
    name: 'Alternate foot',
    level: 1,
    videoKey: 'alternate-foot',
    summary: 'Jog on the spot, one step for each turn.',
    tips: ['Find the jogging rhythm without the rope first.', 'Lift each knee a little in front of you.', 'Don’t kick your heels back, or they’ll catch the rope.'],
  },
  {
    id: 'skier',
    name: 'Skier',
    level: 1,
    videoKey: 'skier',
    summary: 'Feet together, hop from side to side.',
    tips: ['Picture a line on the floor and hop just over it.', 'Keep your feet and knees together.', 'Let your legs travel while your chest stays central.'],
  },
  {
    id: 'bell',
    name: 'Bell',
    level: 1,
    videoKey: 'bell',
    summary: 'Feet together, hop forwards and back.',
    tips: ['Travel about one shoe length each way.', 'Swing your legs from the hips, like a bell’s clapper.', 'Stay tall and keep your hands still.'],
  },
  {
    id: 'boxerStep',
    name: 'Boxer step',
    level: 2,
    videoKey: 'boxer-step',
    summary: 'Two hops on the left, two on the right.',
    tips: ['Count “left, left, right, right”.', 'Put your weight on one foot and just tap the other.', 'Stay loose. This is your recovery step.'],
  },
  {
    id: 'sideStraddle',
    name: 'Side straddle',
    level: 2,
    videoKey: 'side-straddle',
    summary: 'Land with your feet apart, then together.',
    tips: ['Open to about shoulder width, no wider.', 'Change your stance in the air, once each turn.', 'Keep your knees in line with your toes.'],
  },
  {
    id: 'scissors',
    name: 'Scissors',
    level: 2,
    videoKey: 'scissors',
    summary: 'One foot forward, one back. Swap on each turn.',
    tips: ['Keep the stride short and swap in the air.', 'Land on both feet at the same moment.', 'Keep your hips facing forwards.'],
  },
  {
    id: 'highKnees',
    name: 'High knees',
    level: 2,
    videoKey: 'high-knees',
    summary: 'Run on the spot with knees at hip height.',
    tips: ['Drive each knee up until your thigh is level.', 'Stand tall and don’t lean back.', 'Keep your hands low so the rope reaches the floor.'],
  },
  {
    id: 'heelToe',
    name: 'Heel-toe',
    level: 3,
    videoKey: 'heel-toe',
    summary: 'Tap a heel in front, then the toe behind.',
    tips: ['Hop on one foot while the other taps heel, then toe.', 'Tap lightly: your weight stays on the hopping foot.', 'Change sides after each toe tap.'],
  },
  {
    id: 'singleLeg',
    name: 'Single leg',
    level: 3,
    videoKey: 'single-leg',
    summary: 'Hop on one foot, then change sides.',
    tips: ['Hold your free knee bent and slightly forward.', 'Keep your hips level and your hops small.', 'Do the same number of hops on each leg.'],
  },
  {
    id: 'crissCross',
    name: 'Criss-cross',
    level: 3,
    videoKey: 'criss-cross',
    summary: 'Cross your arms and jump through.',
    tips: ['Cross as the rope passes overhead.', 'Cross deeply, so each hand reaches past the opposite hip.', 'Keep your hands low and turning.'],
  },
  {
    id: 'doubleUnder',
    name: 'Double under',
    level: 3,
    videoKey: 'double-under',
    summary: 'One higher jump, two turns of the rope.',
    tips: ['Jump tall with long legs. Don’t tuck or kick.', 'Flick your wrists twice, quickly, as you rise.', 'Begin with one double between a few single bounces.'],
  },
] as const satisfies readonly SkillDefinition[]

export type Skill = typeof SKILLS[number]
export type SkillId = Skill['id']
export type SkillVideoKey = Skill['videoKey']

export function findSkill(skillId: string | null | undefined): Skill | undefined {
  return SKILLS.find(skill => skill.id === skillId)
}
