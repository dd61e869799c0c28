import uniqBy from "lodash/uniqBy"
import { observer } from "mobx-react-lite"
import { type ReactElement, useState } from "react"

import { useAnnouncement } from "app/components/base/announcements"
import { Card } from "app/components/base/Card"
import { DoubleTapGuard } from "app/components/base/DoubleTapGuard"
import { ListSheet } from "app/components/base/ListSheet"
import { ProgressBar } from "app/components/base/ProgressBar"
import { Sheet, type SheetProps } from "app/components/base/Sheet"
import type { SheetHeadingProps } from "app/components/base/SheetHeading"
import { Stack } from "app/components/base/Stack"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import type { QuickAction } from "app/models/commands/QuickAction"
import type { LockModel } from "app/models/locks/LockModel"

import { QuickActionButtons } from "./QuickActionButtons"
import { QuickActionRow } from "./QuickActionRow"

/** More locks get a virtualized list, with the buttons pinned below it. */
const MAX_COMPACT_LOCK_COUNT = 5

function getHeading(action: QuickAction): SheetHeadingProps {
  const { command, groupName, finishedCount } = action
  const overline =
    groupName === null
      ? translate(`quickAction.selection.${command}`)
      : `${translate(`quickAction.group.${command}`)} · ${groupName}`
  if (action.isRunning) {
    const lockCount = action.locks.length
    return { overline, title: translate("quickAction.progress", { finishedCount, lockCount }) }
  }
  const cancelledCount = action.cancelledLocks.length
  return {
    overline,
    title: translate(cancelledCount > 0 ? "quickAction.stoppedSummary" : "quickAction.summary", {
      cancelledCount,
      succeededCount: action.succeededLocks.length,
      failedCount: action.failedLocks.length,
    }),
  }
}

export const QuickActionSheet = observer(function QuickActionSheet({
  onDone,
}: {
  onDone: () => void
}): ReactElement | null {
  const { quickActions } = useAppStores()
  // The dismissed action stays rendered during the sheet's exit animation.
  const [action, setAction] = useState(quickActions.current)
  if (quickActions.current && quickActions.current !== action) setAction(quickActions.current)
  useAnnouncement(
    quickActions.current?.isRunning === false && action ? getHeading(action).title : null,
  )
  if (!action) {
    return null
  }

  const sheet: SheetProps = {
    ...getHeading(action),
    isOpen: quickActions.current !== null,
    isDismissible: !action.isRunning,
    onClose: () => {
      quickActions.dismiss()
      onDone()
    },
  }
  const progressBar = action.isRunning && (
    <ProgressBar label={sheet.title} progress={action.finishedCount / action.locks.length} />
  )
  const buttons = (
    <>
      <QuickActionButtons action={action} onDone={sheet.onClose} />
      <DoubleTapGuard key={String(action.isRunning)} />
    </>
  )
  const hasSeveralGroups = uniqBy(action.locks, (lock) => lock.record.groupId).length > 1
  const renderRow = (lock: LockModel): ReactElement => (
    <QuickActionRow key={lock.id} action={action} lock={lock} showsGroup={hasSeveralGroups} />
  )

  return action.locks.length > MAX_COMPACT_LOCK_COUNT ? (
    <ListSheet
      {...sheet}
      items={action.sortedLocks}
      getKey={(lock) => lock.id}
      renderItem={renderRow}
      header={progressBar}
      footer={buttons}
    />
  ) : (
    <Sheet {...sheet}>
      {progressBar}
      <Card>{action.sortedLocks.map(renderRow)}</Card>
      <Stack gap="sm">{buttons}</Stack>
    </Sheet>
  )
})
