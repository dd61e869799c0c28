import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Card } from "app/components/base/Card"
import { ListRow } from "app/components/base/ListRow"
import { Section } from "app/components/base/Section"
import { translate } from "app/i18n/translate"
import type { SharedLockState } from "app/models/sharing/IssuedShareStore"
import { useRootNavigation } from "app/navigators/routes"

import { STATUS_STYLES } from "./shareStatus"

interface SharedLockSectionProps {
  title: string
  locks: SharedLockState[]
}

export function SharedLockSection({ title, locks }: SharedLockSectionProps): ReactElement | null {
  if (locks.length === 0) {
    return null
  }
  return (
    <Section title={title}>
      <Card>
        {locks.map((state) => (
          <SharedLockRow key={state.serial} {...state} />
        ))}
      </Card>
    </Section>
  )
}

const SharedLockRow = observer(function SharedLockRow({
  name,
  status,
  isRevocationRefused,
  lock,
}: SharedLockState): ReactElement {
  const navigation = useRootNavigation()
  const hasGrantsLink = status === "not_revocable" && lock && !lock.isShared && !lock.accessProblem
  const textKey = isRevocationRefused ? "refused" : status
  return (
    <ListRow
      {...STATUS_STYLES[status]}
      title={name}
      subtitle={translate(
        hasGrantsLink ? "sharing.issued.openGrants" : `sharing.issued.lockStatus.${textKey}`,
      )}
      onPress={hasGrantsLink ? () => navigation.navigate("Grants", { lockId: lock.id }) : undefined}
    />
  )
})
