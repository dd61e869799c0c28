import { type ReactElement, useState } from "react"

import { Banner } from "app/components/base/Banner"
import type { IconName } from "app/components/base/icons"
import { ListRow } from "app/components/base/ListRow"
import { Sheet } from "app/components/base/Sheet"
import { formatSeconds } from "app/i18n/formatDuration"
import type { AdminChangeOutcome } from "app/models/admin/AdminStore"

import { SecondsForm, type SecondsSetting } from "./SecondsForm"
import { useSettingChange } from "./useSettingChange"

interface SecondsRowProps extends SecondsSetting {
  icon: IconName
  title: string
  message: string
  isDisabled: boolean
  onSave: (seconds: number) => Promise<AdminChangeOutcome>
}

/** A duration that the lock stores, and the sheet that changes it. */
export function SecondsRow({
  icon,
  title,
  message,
  isDisabled,
  onSave,
  ...setting
}: SecondsRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false)
  const change = useSettingChange(() => setIsOpen(false))
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={formatSeconds(setting.seconds)}
        isDisabled={isDisabled}
        onPress={() => {
          change.clearProblem()
          setIsOpen(true)
        }}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        isDismissible={!change.isPending}
        title={title}
        message={message}
      >
        {change.problem !== null && <Banner message={change.problem} />}
        <SecondsForm
          {...setting}
          isPending={change.isPending}
          onSubmit={(seconds) => change.save(() => onSave(seconds))}
        />
      </Sheet>
    </>
  )
}
