import { useState } from 'react'
import { FlatList } from 'react-native'

import packageLicences from '@/assets/licences.json'
import { LicenceListHeader } from '@/components/legal/licence-list-header'
import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { Screen } from '@/components/ui/screen'
import { Sheet } from '@/components/ui/sheet'
import { APACHE_LICENCE_TEXT, POSE_MODEL_NOTICE } from '@/config/pose-model-licence'
import { useListContentStyle } from '@/hooks/use-list-content-style'
import { spacing } from '@/theme/tokens'

import type { ReactNode } from 'react'

const LICENCES = [{ name: 'BlazePose', licence: 'Apache-2.0', text: `${POSE_MODEL_NOTICE}\n\n${APACHE_LICENCE_TEXT}` }, ...packageLicences]

export default function LicencesScreen(): ReactNode {
  const [openLicence, setOpenLicence] = useState<typeof LICENCES[number]>()
  return (
    <Screen title="Licences" leading="back" isScrollable={false}>
      <FlatList
        data={LICENCES}
        keyExtractor={licence => licence.name}
        ListHeaderComponent={<LicenceListHeader projectCount={LICENCES.length} />}
        renderItem={({ item }) => (
          <Card style={{ paddingVertical: 0 }}>
            <ListRow icon="package-variant-closed" tint={item.licence.startsWith('MIT') ? 'sky' : 'violet'} title={item.name} subtitle={item.licence} onPress={item.text === '' ? undefined : () => setOpenLicence(item)} />
          </Card>
        )}
        contentContainerStyle={[useListContentStyle(), { gap: spacing.sm }]}
      />
      {openLicence && (
        <Sheet isVisible title={openLicence.name} onClose={() => setOpenLicence(undefined)}>
          <AppText variant="small" color="textSecondary" selectable>{openLicence.text}</AppText>
        </Sheet>
      )}
    </Screen>
  )
}
