import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Banner } from "app/components/base/Banner"
import { Button } from "app/components/base/Button"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import { useRootNavigation } from "app/navigators/routes"
import type { AccessProblem } from "core/locks/lock"

interface AccessRecoveryProps {
  lockId: string
  problem: AccessProblem
}

export const AccessRecovery = observer(function AccessRecovery({
  lockId,
  problem,
}: AccessRecoveryProps): ReactElement {
  const { bluetooth } = useAppStores()
  const navigation = useRootNavigation()
  return (
    <>
      <Banner tone="neutral" message={translate(`lockDetail.access.${problem}`)} />
      <Button
        icon="password"
        label={translate("lockDetail.access.enterPin")}
        isDisabled={!bluetooth.isReady}
        onPress={() => navigation.navigate("RestoreAccess", { lockId })}
      />
      <Button
        preset="secondary"
        icon="clipboard-text"
        label={translate("lockDetail.access.pasteShare")}
        onPress={() => navigation.navigate("ImportShare")}
      />
    </>
  )
})
