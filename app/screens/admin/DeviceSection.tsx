import { observer } from "mobx-react-lite"
import { type ReactElement, useState } from "react"

import { Card } from "app/components/base/Card"
import { ListRow } from "app/components/base/ListRow"
import { Section } from "app/components/base/Section"
import { RemoveLockSheet } from "app/components/locks/RemoveLockSheet"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import type { LockModel } from "app/models/locks/LockModel"
import { useRootNavigation } from "app/navigators/routes"

export const DeviceSection = observer(function DeviceSection({
  lock,
}: {
  lock: LockModel
}): ReactElement {
  const navigation = useRootNavigation()
  const { bluetooth, firmware } = useAppStores()
  const [isRemoving, setIsRemoving] = useState(false)
  const image = firmware.findUpdate(lock)
  return (
    <Section title={translate("admin.device.section")}>
      <Card>
        <ListRow
          icon="cpu"
          title={translate("firmware.title")}
          value={translate(`firmware.${firmware.getAvailability(lock)}.summary`, {
            version: image?.version ?? "",
          })}
          valueColor={image ? "primary" : "textSecondary"}
          isDisabled={!bluetooth.isReady}
          onPress={() => navigation.navigate("Firmware", { lockId: lock.id })}
        />
        <ListRow
          icon="trash"
          title={translate("admin.device.remove")}
          isDestructive
          onPress={() => setIsRemoving(true)}
        />
      </Card>
      <RemoveLockSheet lock={lock} isOpen={isRemoving} onClose={() => setIsRemoving(false)} />
    </Section>
  )
})
