import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"
import { useWindowDimensions, View } from "react-native"

import { Badge } from "app/components/base/Badge"
import { Row } from "app/components/base/Row"
import { SelectionMark } from "app/components/base/SelectionMark"
import { Stack } from "app/components/base/Stack"
import { Text } from "app/components/base/Text"
import { Touchable } from "app/components/base/Touchable"
import { LockTile } from "app/components/locks/LockTile"
import { translate } from "app/i18n/translate"
import type { LockListStore } from "app/models/lockList/LockListStore"
import type { LockModel } from "app/models/locks/LockModel"
import { useRootNavigation } from "app/navigators/routes"
import { sizes, spacing } from "app/theme/spacing"
import { createThemedStyles } from "app/theme/theme"

import { LockRowButton } from "./LockRowButton"
import { LockStatusLine } from "./LockStatusLine"
import { getLockLabel } from "./lockText"

/** Above this text size, the button goes below the text. */
const MAX_INLINE_FONT_SCALE = 1.3

interface LockRowProps {
  list: LockListStore
  lock: LockModel
}

export const LockRow = observer(function LockRow({ list, lock }: LockRowProps): ReactElement {
  const styles = useStyles()
  const navigation = useRootNavigation()
  const isInline = useWindowDimensions().fontScale <= MAX_INLINE_FONT_SCALE
  const { selection } = list
  const isSelected = selection.includesAll([lock])

  function handlePress(): void {
    if (selection.isActive) {
      selection.toggleLocks([lock])
    } else {
      navigation.navigate("LockDetail", { lockId: lock.id })
    }
  }

  return (
    <View style={[styles.row, isInline && styles.inline]}>
      <Touchable
        role={selection.isActive ? "checkbox" : "button"}
        aria-label={getLockLabel(lock)}
        aria-checked={selection.isActive ? isSelected : undefined}
        onPress={handlePress}
        style={styles.content}
      >
        <LockTile lock={lock} />
        <Stack isFlexible>
          <Row canWrap gap="none" style={styles.titleLine}>
            <Text preset="bodyStrong">{lock.record.name}</Text>
            {lock.isLowBattery && <Badge tone="error" label={translate("status.lowBattery")} />}
          </Row>
          <LockStatusLine lock={lock} />
        </Stack>
        {selection.isActive && <SelectionMark role="checkbox" isSelected={isSelected} />}
      </Touchable>
      {!selection.isActive && (
        <View style={isInline ? styles.inlineButton : styles.stackedButton}>
          <LockRowButton list={list} lock={lock} />
        </View>
      )}
    </View>
  )
})

const useStyles = createThemedStyles(({ colors }) => ({
  row: { backgroundColor: colors.card },
  inline: { flexDirection: "row", alignItems: "center" },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.tallRow,
    paddingHorizontal: spacing.md,
    // Small enough that a status line can wrap without changing the row's height.
    paddingVertical: 6,
  },
  titleLine: { columnGap: spacing.sm },
  inlineButton: { paddingRight: spacing.md },
  stackedButton: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
}))
