import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Card } from "app/components/base/Card"
import { ListRow } from "app/components/base/ListRow"
import { Section } from "app/components/base/Section"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import type { LockModel } from "app/models/locks/LockModel"
import { useRootNavigation } from "app/navigators/routes"

export const AccessSection = observer(function AccessSection({
  lock,
}: {
  lock: LockModel
}): ReactElement {
  const navigation = useRootNavigation()
  const isDisabled = !useAppStores().bluetooth.isReady
  const lockId = lock.id
  return (
    <Section title={translate("admin.access.section")}>
      <Card>
        <ListRow
          icon="users"
          title={translate("admin.grants.title")}
          isDisabled={isDisabled}
          onPress={() => navigation.navigate("Grants", { lockId })}
        />
        <ListRow
          icon="password"
          title={translate("admin.changePin.user.title")}
          isDisabled={isDisabled}
          onPress={() => navigation.navigate("ChangePin", { lockId, level: "user" })}
        />
        <ListRow
          icon="shield-check"
          title={translate("admin.changePin.admin.title")}
          isDisabled={isDisabled}
          onPress={() => navigation.navigate("ChangePin", { lockId, level: "admin" })}
        />
      </Card>
    </Section>
  )
})
