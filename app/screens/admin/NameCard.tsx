import { observer } from "mobx-react-lite"
import { type ReactElement, useState } from "react"

import { Card } from "app/components/base/Card"
import { Icon } from "app/components/base/Icon"
import { ListRow } from "app/components/base/ListRow"
import { NameSheet } from "app/components/forms/NameSheet"
import { getLockTone, LockTile } from "app/components/locks/LockTile"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import type { LockModel } from "app/models/locks/LockModel"

export const NameCard = observer(function NameCard({ lock }: { lock: LockModel }): ReactElement {
  const { locks } = useAppStores()
  const [isRenaming, setIsRenaming] = useState(false)
  const { name, model } = lock.record
  const connection = translate(`status.connection.${lock.connection}`)
  const subtitle = translate("admin.identity", { model, connection })
  return (
    <>
      <Card>
        <ListRow
          title={name}
          subtitle={subtitle}
          accessibilityLabel={[translate("admin.rename.title"), name, subtitle].join(", ")}
          tone={getLockTone(lock)}
          leading={<LockTile lock={lock} />}
          trailing={<Icon name="pencil-simple" size={20} color="textSecondary" />}
          hasChevron={false}
          onPress={() => setIsRenaming(true)}
        />
      </Card>
      <NameSheet
        isOpen={isRenaming}
        onClose={() => setIsRenaming(false)}
        title={translate("admin.rename.title")}
        message={translate("admin.rename.message")}
        label={translate("admin.rename.label")}
        initialName={name}
        onSave={(text) => locks.rename(lock, text)}
      />
    </>
  )
})
