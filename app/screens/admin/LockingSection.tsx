import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Banner } from "app/components/base/Banner"
import { Card } from "app/components/base/Card"
import { Section } from "app/components/base/Section"
import { ToggleRow } from "app/components/base/ToggleRow"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import type { LockModel } from "app/models/locks/LockModel"

import { SecondsRow } from "./SecondsRow"
import { useSettingChange } from "./useSettingChange"

const DELAY_PRESETS = [10, 30, 60, 300, 900, 3_600]
const OPENING_TIME_PRESETS = [3, 5, 10, 20]

/** Every value here is the one that the lock last reported, never the one being sent. */
export const LockingSection = observer(function LockingSection({
  lock,
}: {
  lock: LockModel
}): ReactElement | null {
  const { admin, bluetooth } = useAppStores()
  const toggle = useSettingChange()
  const { features, delayEnabled, delaySeconds, openingTimeSeconds } = lock.record
  if (!features?.delaySeconds && !features?.openingTimeSeconds) {
    return null
  }
  const isDisabled = !bluetooth.isReady || toggle.isPending
  return (
    <Section title={translate("admin.locking.section")}>
      {toggle.problem !== null && (
        <Banner message={toggle.problem} onDismiss={toggle.clearProblem} />
      )}
      <Card>
        {features.delaySeconds && (
          <ToggleRow
            icon="timer"
            title={translate("admin.locking.delay")}
            subtitle={translate(
              toggle.isPending ? "admin.locking.saving" : "admin.locking.delayHint",
            )}
            isOn={delayEnabled}
            isDisabled={isDisabled}
            onChange={(isOn) => toggle.save(() => admin.setDelay(lock, isOn ? delaySeconds : null))}
          />
        )}
        {features.delaySeconds && delayEnabled && (
          <SecondsRow
            icon="clock"
            title={translate("admin.locking.delaySeconds")}
            message={translate("admin.locking.delayMessage")}
            seconds={delaySeconds}
            range={features.delaySeconds}
            presets={DELAY_PRESETS}
            isDisabled={isDisabled}
            onSave={(seconds) => admin.setDelay(lock, seconds)}
          />
        )}
        {features.openingTimeSeconds && openingTimeSeconds !== null && (
          <SecondsRow
            icon="hourglass"
            title={translate("admin.locking.openingTime")}
            message={translate("admin.locking.openingTimeMessage")}
            seconds={openingTimeSeconds}
            range={features.openingTimeSeconds}
            presets={OPENING_TIME_PRESETS}
            isDisabled={isDisabled}
            onSave={(seconds) => admin.setOpeningTime(lock, seconds)}
          />
        )}
      </Card>
    </Section>
  )
})
