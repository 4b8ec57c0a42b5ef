import { zodResolver } from '@hookform/resolvers/zod'
import { Controller, useForm, useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { z } from 'zod'
import { shallow } from 'zustand/shallow'

import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Chip } from '@/components/ui/chip'
import { NumberField } from '@/components/ui/number-field'
import { Screen } from '@/components/ui/screen'
import { createIntegerInputSchema } from '@/domain/number-input'
import { INTERVAL_PRESETS } from '@/domain/session/interval-presets'
import { spacing } from '@/theme/tokens'
import { INTERVAL_LIMITS } from '@contracts/workout'

import { IntervalTimelineCard } from './interval-timeline-card'

import type { IntervalConfig } from '@contracts/workout'
import type { ReactNode } from 'react'

const formSchema = z.object({
  workSec: createIntegerInputSchema(INTERVAL_LIMITS.workSec),
  restSec: createIntegerInputSchema(INTERVAL_LIMITS.restSec),
  rounds: createIntegerInputSchema(INTERVAL_LIMITS.rounds),
})

const FIELDS = [
  { name: 'workSec', label: 'Work', suffix: 'seconds', step: 5 },
  { name: 'restSec', label: 'Rest', suffix: 'seconds', step: 5 },
  { name: 'rounds', label: 'Rounds', suffix: undefined, step: 1 },
] as const

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  preset: { flexGrow: 1, paddingHorizontal: spacing.sm },
})

function toFormValues({ workSec, restSec, rounds }: IntervalConfig): z.input<typeof formSchema> {
  return { workSec: String(workSec), restSec: String(restSec), rounds: String(rounds) }
}

export function IntervalForm({ initialConfig, onStart }: { initialConfig: IntervalConfig, onStart: (config: IntervalConfig) => void }): ReactNode {
  const { control, handleSubmit, reset } = useForm({ resolver: zodResolver(formSchema), defaultValues: toFormValues(initialConfig), mode: 'onTouched' })
  const config = formSchema.safeParse(useWatch({ control })).data

  return (
    <Screen title="Interval" leading="back" footer={<Button label="Start intervals" icon="play" onPress={() => void handleSubmit(onStart)()} />}>
      <IntervalTimelineCard config={config} />
      <View role="radiogroup" aria-label="Presets" style={styles.presets}>
        {INTERVAL_PRESETS.map(preset => (
          <Chip key={preset.name} label={preset.name} isSelected={shallow(preset.config, config)} style={styles.preset} onPress={() => reset(toFormValues(preset.config))} />
        ))}
      </View>
      <Card>
        {FIELDS.map(({ name, ...fieldProps }) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
              <NumberField {...fieldProps} ref={ref} limits={INTERVAL_LIMITS[name]} value={value} error={fieldState.error?.message} onChangeText={onChange} onBlur={onBlur} />
            )}
          />
        ))}
      </Card>
    </Screen>
  )
}
