import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"

import { Icon } from "app/components/base/Icon"
import type { IconName } from "app/components/base/icons"
import { getRowLabel, RowContent, type RowContentProps } from "app/components/base/RowContent"
import { Spinner } from "app/components/base/Spinner"
import { getGroupName } from "app/components/groups/groupLabels"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import type { QuickAction } from "app/models/commands/QuickAction"
import type { LockModel } from "app/models/locks/LockModel"
import type { ColorName } from "app/theme/colors"

interface RowStatus {
  text: string
  /** Null shows a spinner. */
  icon: IconName | null
  color: ColorName
}

function getWaitingStatus(lock: LockModel): RowStatus {
  const color = "textSecondary"
  switch (lock.connection) {
    case "connecting":
      return { text: translate("quickAction.status.connecting"), icon: null, color }
    case "out_of_range":
      return { text: translate("quickAction.status.searching"), icon: "magnifying-glass", color }
    default:
      return { text: translate("quickAction.status.waiting"), icon: "clock", color }
  }
}

function getRowStatus(action: QuickAction, lock: LockModel): RowStatus {
  const progress = action.getProgress(lock)
  switch (progress.result) {
    case "waiting":
      return getWaitingStatus(lock)
    case "sending":
      return {
        text: translate(`status.pendingCommand.${action.command}`),
        icon: null,
        color: "primary",
      }
    case "ok":
      return {
        text: translate(`quickAction.status.ok.${action.command}`),
        icon: "check-circle-fill",
        color: "primary",
      }
    case "cancelled":
      return {
        text: translate("quickAction.status.cancelled"),
        icon: "minus-circle",
        color: "textSecondary",
      }
    default:
      return {
        text: translate(`errors.command.${progress.reason}`),
        icon: "warning-circle-fill",
        color: "error",
      }
  }
}

interface QuickActionRowProps {
  action: QuickAction
  lock: LockModel
  /** Distinguishes locks of the same name in different groups. */
  showsGroup: boolean
}

export const QuickActionRow = observer(function QuickActionRow({
  action,
  lock,
  showsGroup,
}: QuickActionRowProps): ReactElement {
  const { groups } = useAppStores()
  const { text, icon, color } = getRowStatus(action, lock)
  const content: RowContentProps = {
    title: lock.record.name,
    subtitle: showsGroup ? getGroupName(groups, lock.record.groupId) : undefined,
    value: text,
    valueColor: color === "error" ? "error" : "textSecondary",
  }
  return (
    <View accessible tabIndex={0} role="group" aria-label={getRowLabel(content)}>
      <RowContent
        {...content}
        leading={
          <View aria-hidden style={styles.icon}>
            {icon ? <Icon name={icon} color={color} /> : <Spinner color={color} />}
          </View>
        }
      />
    </View>
  )
})

const styles = StyleSheet.create({ icon: { width: 24, height: 24, justifyContent: "center" } })
