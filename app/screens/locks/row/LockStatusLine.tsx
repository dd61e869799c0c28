import compact from "lodash/compact"
import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"

import { Row } from "app/components/base/Row"
import { Text } from "app/components/base/Text"
import { BatteryLevel } from "app/components/locks/BatteryLevel"
import { ConnectionDot } from "app/components/locks/ConnectionDot"
import { formatCountdown } from "app/i18n/formatDuration"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import type { LockModel } from "app/models/locks/LockModel"
import { spacing } from "app/theme/spacing"

import { getAgeText, getStateText } from "./lockText"

function formatStatus(lock: LockModel): string {
  const countdown = lock.relockInSeconds === null ? null : formatCountdown(lock.relockInSeconds)
  return compact([getStateText(lock), countdown, getAgeText(lock)]).join(" · ")
}

/** A separate observer, so that a countdown renders only this line each second. */
export const LockStatusLine = observer(function LockStatusLine({
  lock,
}: {
  lock: LockModel
}): ReactElement {
  const { commands } = useAppStores()
  const pendingCommand = commands.getPendingCommand(lock)
  const { battery } = lock.record
  return (
    <Row canWrap gap="none" style={styles.line}>
      <Row gap="xs" style={styles.status}>
        <ConnectionDot connection={lock.connection} />
        <Text
          preset="caption"
          color={lock.accessProblem ? "error" : "textSecondary"}
          isTabular={lock.relockInSeconds !== null}
        >
          {pendingCommand
            ? translate(`status.pendingCommand.${pendingCommand}`)
            : formatStatus(lock)}
        </Text>
      </Row>
      {battery !== null && <BatteryLevel percent={battery} isLow={lock.isLowBattery} />}
    </Row>
  )
})

const styles = StyleSheet.create({
  line: { columnGap: spacing.sm },
  status: { maxWidth: "100%" },
})
