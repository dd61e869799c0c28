import { observer } from "mobx-react-lite"
import { type ReactElement, useState } from "react"

import { Banner } from "app/components/base/Banner"
import { Card } from "app/components/base/Card"
import { ListRow } from "app/components/base/ListRow"
import { Section } from "app/components/base/Section"
import { Stepper } from "app/components/base/Stepper"
import { getErrorMessage } from "app/i18n/getErrorMessage"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import { ThresholdEditor } from "app/models/settings/ThresholdEditor"
import { LOW_BATTERY_THRESHOLD_RANGE } from "core/settings/settings"

import { RetentionSheets } from "./RetentionSheets"

const THRESHOLD_STEP = 5

export const BatteryAndHistorySection = observer(function BatteryAndHistorySection(): ReactElement {
  const { settings } = useAppStores()
  const [threshold] = useState(() => new ThresholdEditor(settings))
  const [isRetentionOpen, setIsRetentionOpen] = useState(false)
  const limit = settings.values.activityRetention.toLocaleString()
  return (
    <Section title={translate("settings.batteryAndHistory")}>
      <Card>
        <Stepper
          {...LOW_BATTERY_THRESHOLD_RANGE}
          icon="battery-warning"
          label={translate("settings.threshold.title")}
          subtitle={translate("settings.threshold.subtitle")}
          step={THRESHOLD_STEP}
          value={threshold.value}
          formatValue={(percent) => translate("status.percent", { percent })}
          onChange={(value) => void threshold.setValue(value)}
        />
        <ListRow
          icon="clock-counter-clockwise"
          title={translate("settings.retention.title")}
          subtitle={translate("settings.retention.subtitle", { limit })}
          onPress={() => setIsRetentionOpen(true)}
        />
      </Card>
      {threshold.error !== null && (
        <Banner
          message={getErrorMessage(threshold.error)}
          onDismiss={() => threshold.clearError()}
        />
      )}
      <RetentionSheets isOpen={isRetentionOpen} onClose={() => setIsRetentionOpen(false)} />
    </Section>
  )
})
