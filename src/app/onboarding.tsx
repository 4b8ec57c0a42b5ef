import { CaloriePreview } from '@/components/onboarding/calorie-preview'
import { QuestionStep } from '@/components/onboarding/question-step'
import { WelcomeStep } from '@/components/onboarding/welcome-step'
import { SourceChoiceList } from '@/components/profile/source-choice-list'
import { UnitSystemControl } from '@/components/profile/unit-system-control'
import { WeightField } from '@/components/profile/weight-field'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Screen } from '@/components/ui/screen'
import { ONBOARDING_STEPS, useOnboarding } from '@/hooks/use-onboarding'
import { spacing } from '@/theme/tokens'

import type { ReactNode } from 'react'

const BUTTON_LABELS = { welcome: 'Get started', body: 'Continue', source: 'Let’s jump' } as const

export default function OnboardingScreen(): ReactNode {
  const { stepIndex, answers, weightKg, weightError, updateAnswers, goToPreviousStep, completeStep } = useOnboarding()
  const step = ONBOARDING_STEPS[stepIndex]
  const footer = <Button label={BUTTON_LABELS[step]} onPress={completeStep} />

  if (step === 'welcome')
    return <Screen footer={footer}><WelcomeStep /></Screen>

  return (
    <Screen key={step} title={`Step ${stepIndex} of ${ONBOARDING_STEPS.length - 1}`} leading="back" onLeadingPress={goToPreviousStep} footer={footer}>
      {step === 'body' && (
        <QuestionStep pose="cheering" title="A little about you" message="You can change this later in Settings.">
          <Card style={{ gap: spacing.xl }}>
            <UnitSystemControl value={answers.unitSystem} onChange={unitSystem => updateAnswers({ unitSystem })} />
            <WeightField unitSystem={answers.unitSystem} value={answers.weightText} error={weightError} onChangeText={weightText => updateAnswers({ weightText })} />
          </Card>
          <CaloriePreview weightKg={weightKg} />
        </QuestionStep>
      )}
      {step === 'source' && (
        <QuestionStep pose="jumping" title="How should we count?" message="You can switch before any workout.">
          <SourceChoiceList value={answers.defaultSource} onChange={defaultSource => updateAnswers({ defaultSource })} />
        </QuestionStep>
      )}
    </Screen>
  )
}
