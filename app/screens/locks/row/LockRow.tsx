import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Badge } from "app/components/base/Badge"
import { Row } from "app/components/base/Row"
import { SelectionMark } from "app/components/base/SelectionMark"
import { Stack } from "app/components/base/Stack"
import { Text } from "app/components/base/Text"
import { Touchable } from "app/components/base/Touchable"
import { BatteryLevel } from "app/components/locks/BatteryLevel"
import { ConnectionDot } from "app/components/locks/ConnectionDot"
import { getLockLabel, getStatusText } from "app/components/locks/lockText"
import { LockTile } from "app/components/locks/LockTile"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import type { LockListStore } from "app/models/lockList/LockListStore"
import type { LockModel } from "app/models/locks/LockModel"
import { useRootNavigation } from "app/navigators/routes"
import { sizes, spacing } from "app/theme/spacing"
import { createThemedStyles } from "app/theme/theme"
import { useIsLargeText } from "app/theme/useIsLargeText"

import { LockRowButton } from "./LockRowButton"

interface LockRowProps {
  list: LockListStore
  lock: LockModel
  isDisabled: boolean
}

export const LockRow = observer(function LockRow({
  list,
  lock,
  isDisabled,
}: LockRowProps): ReactElement {
  const styles = useStyles()
  const navigation = useRootNavigation()
  const isInline = !useIsLargeText()
  const { commands } = useAppStores()
  const { name, battery } = lock.record
  const statusText = getStatusText(lock, commands.getPendingCommand(lock))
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
    <View
      collapsable={false}
      aria-hidden={isDisabled}
      style={[styles.row, isInline && styles.inline]}
    >
      <Touchable
        role={selection.isActive ? "checkbox" : "button"}
        aria-label={getLockLabel(lock, statusText)}
        aria-checked={selection.isActive ? isSelected : undefined}
        disabled={isDisabled}
        onPress={handlePress}
        style={[styles.content, !selection.isActive && styles.contentBesideButton]}
      >
        <LockTile lock={lock} />
        <Stack isFlexible>
          <View style={styles.line}>
            <Text preset="bodyStrong" style={styles.lineItem}>
              {name}
            </Text>
            {lock.isLowBattery && <Badge tone="error" label={translate("status.lowBattery")} />}
          </View>
          <View style={styles.line}>
            <Row gap="xs" style={styles.lineItem}>
              <ConnectionDot connection={lock.connection} />
              <Text
                preset="caption"
                color={lock.accessProblem ? "error" : "textSecondary"}
                isTabular={lock.relockInSeconds !== null}
              >
                {statusText}
              </Text>
            </Row>
            {battery !== null && <BatteryLevel percent={battery} isLow={lock.isLowBattery} />}
          </View>
        </Stack>
        {selection.isActive && <SelectionMark role="checkbox" isSelected={isSelected} />}
      </Touchable>
      {!selection.isActive && (
        <View style={isInline ? styles.inlineButton : styles.stackedButton}>
          <LockRowButton list={list} lock={lock} isDisabled={isDisabled} />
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
  contentBesideButton: { paddingRight: spacing.xs },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  lineItem: { maxWidth: "100%" },
  inlineButton: { paddingRight: spacing.md },
  stackedButton: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
}))
