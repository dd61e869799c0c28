import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Button } from "app/components/base/Button"
import { EmptyState } from "app/components/base/EmptyState"
import { ShieldIllustration } from "app/components/illustrations/ShieldIllustration"
import { PushedScreen } from "app/components/layout/PushedScreen"
import { translate } from "app/i18n/translate"
import type { LockModel } from "app/models/locks/LockModel"
import { useRootNavigation } from "app/navigators/routes"

import { formatExclusions } from "./formatExclusions"

export const NothingToShare = observer(function NothingToShare({
  excludedLocks,
}: {
  excludedLocks: readonly LockModel[]
}): ReactElement {
  const navigation = useRootNavigation()
  const count = excludedLocks.length
  return (
    <PushedScreen title={translate("sharing.form.title", { count })}>
      <EmptyState
        illustration={<ShieldIllustration />}
        title={
          count > 0
            ? translate("sharing.form.nothingToShare", { count })
            : translate("sharing.form.noLocks")
        }
        message={formatExclusions(excludedLocks)}
      >
        <Button label={translate("common.close")} onPress={() => navigation.goBack()} />
      </EmptyState>
    </PushedScreen>
  )
})
