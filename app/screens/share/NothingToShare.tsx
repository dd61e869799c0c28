import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Button } from "app/components/base/Button"
import { EmptyState } from "app/components/base/EmptyState"
import { Header } from "app/components/base/Header"
import { Screen } from "app/components/base/Screen"
import { ShieldIllustration } from "app/components/illustrations/ShieldIllustration"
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
  const goBack = (): void => navigation.goBack()
  return (
    <Screen header={<Header title={translate("sharing.form.title", { count })} onBack={goBack} />}>
      <EmptyState
        illustration={<ShieldIllustration />}
        title={
          count > 0
            ? translate("sharing.form.nothingToShare", { count })
            : translate("sharing.form.noLocks")
        }
        message={formatExclusions(excludedLocks)}
      >
        <Button label={translate("sharing.form.goBack")} onPress={goBack} />
      </EmptyState>
    </Screen>
  )
})
