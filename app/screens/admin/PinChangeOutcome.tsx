import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Button } from "app/components/base/Button"
import { OutcomeView } from "app/components/layout/OutcomeView"
import { PushedScreen } from "app/components/layout/PushedScreen"
import { translate } from "app/i18n/translate"
import type { AdminChangeOutcome } from "app/models/admin/AdminStore"
import type { LockModel } from "app/models/locks/LockModel"
import { useRootNavigation } from "app/navigators/routes"
import type { AccessLevel } from "core/transport/lockTypes"

interface PinChangeOutcomeProps {
  lock: LockModel
  level: AccessLevel
  outcome: AdminChangeOutcome
}

export const PinChangeOutcome = observer(function PinChangeOutcome({
  lock,
  level,
  outcome,
}: PinChangeOutcomeProps): ReactElement {
  const navigation = useRootNavigation()
  return (
    <PushedScreen
      title={translate(`admin.changePin.${level}.title`)}
      subtitle={lock.record.name}
      footer={<Button label={translate("common.done")} onPress={() => navigation.goBack()} />}
    >
      {outcome === "confirmed" ? (
        <OutcomeView
          icon="check-bold"
          tone="primary"
          title={translate(`admin.changePin.${level}.doneTitle`)}
          message={translate(`admin.changePin.${level}.done`)}
        />
      ) : (
        <OutcomeView
          icon="warning-fill"
          tone="unlocked"
          title={translate("admin.changePin.unconfirmedTitle")}
          message={translate("admin.pinUnconfirmed")}
        />
      )}
    </PushedScreen>
  )
})
