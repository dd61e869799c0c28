import { useIsFocused } from "@react-navigation/native"
import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"

import { useAnnouncement } from "app/components/base/announcements"
import { Button } from "app/components/base/Button"
import { IconButton } from "app/components/base/IconButton"
import { Row } from "app/components/base/Row"
import { Stack } from "app/components/base/Stack"
import { Text } from "app/components/base/Text"
import { useAndroidBack } from "app/components/base/useAndroidBack"
import { translate } from "app/i18n/translate"
import type { LockListStore } from "app/models/lockList/LockListStore"
import { sizes } from "app/theme/spacing"
import { maxFontScales } from "app/theme/typography"
import { useIsLargeText } from "app/theme/useIsLargeText"

export const SelectionHeader = observer(function SelectionHeader({
  list: { search, selection },
}: {
  list: LockListStore
}): ReactElement {
  const title = translate("locks.selection.count", { count: selection.locks.length })
  const matchingLocks = [...search.matchingLocks]
  const hiddenCount = selection.locks.filter((lock) => !search.matchingLocks.has(lock)).length
  const isAllSelected = selection.includesAll(matchingLocks)
  const isLargeText = useIsLargeText()
  const toggleAll = {
    label: translate(`locks.selection.${isAllSelected ? "deselectAll" : "selectAll"}`),
    onPress: () => selection.toggleLocks(matchingLocks),
  }
  useAnnouncement(title)
  useAndroidBack(useIsFocused(), () => selection.end())
  return (
    <Row gap="xs" paddingX="xs" style={styles.header}>
      <IconButton
        icon="x"
        label={translate("locks.selection.end")}
        onPress={() => selection.end()}
      />
      <Stack isFlexible>
        <Text role="heading" preset="title" maxFontSizeMultiplier={maxFontScales.bar}>
          {title}
        </Text>
        {hiddenCount > 0 && (
          <Text preset="caption" color="unlocked" maxFontSizeMultiplier={maxFontScales.bar}>
            {translate("locks.selection.hiddenCount", { count: hiddenCount })}
          </Text>
        )}
      </Stack>
      {isLargeText ? (
        <IconButton icon="list-checks" color="primary" {...toggleAll} />
      ) : (
        <Button preset="plain" isCompact {...toggleAll} />
      )}
    </Row>
  )
})

// As tall as the tab's header, so that the rows stay in position when selection starts.
const styles = StyleSheet.create({ header: { minHeight: sizes.tallRow } })
