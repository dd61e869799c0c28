import { observer } from "mobx-react-lite"
import { type ReactElement, useEffect, useState } from "react"
import { SectionList, StyleSheet, View } from "react-native"

import { CardSegment } from "app/components/base/CardSegment"
import { Section } from "app/components/base/Section"
import { Stack } from "app/components/base/Stack"
import { Text } from "app/components/base/Text"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import { NearbyLockList } from "app/models/locks/NearbyLockList"
import { spacing } from "app/theme/spacing"

import { NearbyLockRow } from "./NearbyLockRow"
import { ScanHeader } from "./ScanHeader"

export const ScanResults = observer(function ScanResults(): ReactElement {
  const { scan, locks } = useAppStores()
  const [list] = useState(() => new NearbyLockList(scan, locks))
  useEffect(() => list.start(), [list])

  const sections = [
    { key: "new", title: translate("addLock.scan.nearby"), data: list.matches.newSerials },
    { key: "added", title: translate("addLock.scan.added"), data: list.matches.addedSerials },
  ].filter(({ data }) => data.length > 0)

  return (
    <SectionList
      // The advice has no control, so a keyboard can scroll it only through the list itself.
      tabIndex={0}
      sections={sections}
      keyExtractor={(serial) => serial}
      keyboardShouldPersistTaps="handled"
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<ScanHeader list={list} />}
      ListEmptyComponent={list.query === "" ? undefined : <NoMatchMessage />}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <Section title={section.title} />
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <CardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
          <NearbyLockRow serial={item} />
        </CardSegment>
      )}
    />
  )
})

function NoMatchMessage(): ReactElement {
  return (
    <Stack paddingY="xl">
      <Text preset="callout" color="textSecondary" align="center">
        {translate("addLock.scan.noMatch")}
      </Text>
    </Stack>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  sectionHeader: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
})
