import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Card } from "app/components/base/Card"
import { ListRow } from "app/components/base/ListRow"
import { Section } from "app/components/base/Section"
import { formatGroupPath } from "app/components/groups/groupLabels"
import { formatSeconds } from "app/i18n/formatDuration"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import type { LockModel } from "app/models/locks/LockModel"

export const DeviceSection = observer(function DeviceSection({
  lock,
}: {
  lock: LockModel
}): ReactElement {
  const { groups } = useAppStores()
  const { record } = lock
  const delay = record.delayEnabled
    ? translate("lockDetail.device.delayAfter", { duration: formatSeconds(record.delaySeconds) })
    : translate("lockDetail.device.delayOff")
  return (
    <Section title={translate("lockDetail.device.title")}>
      <Card>
        <ListRow title={translate("lockDetail.device.model")} value={record.model} />
        <ListRow title={translate("lockDetail.device.serial")} value={record.serial} />
        <ListRow
          title={translate("lockDetail.device.firmware")}
          value={record.firmware ?? translate("lockDetail.unknown")}
        />
        <ListRow
          title={translate("status.group")}
          value={formatGroupPath(groups, record.groupId)}
        />
        {record.features?.delaySeconds && (
          <ListRow title={translate("lockDetail.device.delay")} value={delay} />
        )}
        {record.openingTimeSeconds !== null && (
          <ListRow
            title={translate("lockDetail.device.openingTime")}
            value={formatSeconds(record.openingTimeSeconds)}
          />
        )}
      </Card>
    </Section>
  )
})
