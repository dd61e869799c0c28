import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Button } from "app/components/base/Button"
import { Row } from "app/components/base/Row"
import { Stack } from "app/components/base/Stack"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import type { LockSelection } from "app/models/lockList/LockSelection"
import type { LockModel } from "app/models/locks/LockModel"
import { useRootNavigation } from "app/navigators/routes"

interface SelectionActionsProps {
  selection: LockSelection
  onMove: (locks: LockModel[]) => void
}

export const SelectionActions = observer(function SelectionActions({
  selection,
  onMove,
}: SelectionActionsProps): ReactElement {
  const { bluetooth, quickActions } = useAppStores()
  const navigation = useRootNavigation()
  const { locks } = selection
  const isEmpty = locks.length === 0

  function shareLocks(): void {
    navigation.navigate("ShareLocks", { lockIds: locks.map((lock) => lock.id), groupId: null })
    selection.end()
  }

  return (
    <Stack gap="xs">
      <Row canWrap>
        {(["lock", "unlock"] as const).map((command) => (
          <Button
            key={command}
            preset={command === "lock" ? "primary" : "tinted"}
            isCompact
            isFlexible
            label={translate(`quickAction.selection.${command}`)}
            isDisabled={isEmpty || !bluetooth.isReady}
            onPress={() => quickActions.request(command, locks, null)}
          />
        ))}
      </Row>
      <Row canWrap>
        <Button
          preset="plain"
          icon="folder"
          isCompact
          isFlexible
          label={translate("locks.selection.move")}
          isDisabled={isEmpty}
          onPress={() => onMove(locks)}
        />
        <Button
          preset="plain"
          icon="share-network"
          isCompact
          isFlexible
          label={translate("locks.selection.share")}
          isDisabled={isEmpty}
          onPress={shareLocks}
        />
      </Row>
    </Stack>
  )
})
