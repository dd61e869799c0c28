import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Card } from "app/components/base/Card"
import { Icon } from "app/components/base/Icon"
import { ListRow } from "app/components/base/ListRow"
import { Section } from "app/components/base/Section"
import { translate } from "app/i18n/translate"
import type { LockModel } from "app/models/locks/LockModel"
import { hasUpdateBattery, MIN_UPDATE_BATTERY } from "core/firmware/firmwareRules"

export const UpdateChecks = observer(function UpdateChecks({
  lock,
}: {
  lock: LockModel
}): ReactElement {
  return (
    <Section
      title={translate("firmware.checks.section")}
      footnote={translate("firmware.checks.footnote")}
    >
      <Card>
        <CheckRow
          title={translate("firmware.checks.battery", { minimum: MIN_UPDATE_BATTERY })}
          value={translate("status.percent", { percent: lock.record.battery ?? 0 })}
          isPassed={hasUpdateBattery(lock.record)}
        />
        <CheckRow
          title={translate("firmware.checks.connection")}
          value={translate(`status.connection.${lock.connection}`)}
          isPassed={lock.connection === "connected"}
        />
      </Card>
    </Section>
  )
})

interface CheckRowProps {
  title: string
  value: string
  isPassed: boolean
}

function CheckRow({ title, value, isPassed }: CheckRowProps): ReactElement {
  return (
    <ListRow
      title={title}
      value={value}
      valueColor={isPassed ? "textSecondary" : "error"}
      accessibilityLabel={translate(`firmware.checks.${isPassed ? "passed" : "failed"}`, {
        check: `${title}, ${value}`,
      })}
      leading={
        <Icon
          name={isPassed ? "check-circle-fill" : "warning-circle-fill"}
          color={isPassed ? "primary" : "error"}
        />
      }
    />
  )
}
