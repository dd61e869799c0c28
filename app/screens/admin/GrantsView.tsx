import { observer } from "mobx-react-lite"
import { type ReactElement, useEffect, useEffectEvent, useState } from "react"

import { getAdminErrorMessage } from "app/components/admin/getAdminErrorMessage"
import { Banner } from "app/components/base/Banner"
import { Button } from "app/components/base/Button"
import { IconButton } from "app/components/base/IconButton"
import { Spinner } from "app/components/base/Spinner"
import { Stack } from "app/components/base/Stack"
import { Text } from "app/components/base/Text"
import { OutcomeView } from "app/components/layout/OutcomeView"
import { PushedScreen } from "app/components/layout/PushedScreen"
import { BluetoothBanner } from "app/components/locks/BluetoothBanner"
import { translate } from "app/i18n/translate"
import { GrantListStore } from "app/models/admin/GrantListStore"
import { useAppStores } from "app/models/AppContext"
import type { LockModel } from "app/models/locks/LockModel"
import { useAsyncAction } from "app/utils/useAsyncAction"

import { GrantList } from "./GrantList"
import { getGrantLabel } from "./grantText"

export const GrantsView = observer(function GrantsView({
  lock,
}: {
  lock: LockModel
}): ReactElement {
  const { admin, bluetooth } = useAppStores()
  const [list] = useState(() => new GrantListStore(admin, lock))
  const { run, isPending, error, clearError } = useAsyncAction()
  const heading = { title: translate("admin.grants.title"), subtitle: lock.record.name }

  function loadGrants(): void {
    run(() => list.load())
  }
  const loadOnMount = useEffectEvent(loadGrants)
  useEffect(() => loadOnMount(), [])

  if (list.grants === null) {
    return (
      <PushedScreen {...heading}>
        <BluetoothBanner />
        {error === null ? (
          <Stack isFlexible gap="md" align="center" justify="center">
            <Spinner size="large" />
            <Text preset="callout" color="textSecondary">
              {translate("admin.grants.loading")}
            </Text>
          </Stack>
        ) : (
          <OutcomeView
            icon="warning-fill"
            tone="error"
            title={translate("admin.grants.loadFailed")}
            message={getAdminErrorMessage(error)}
          >
            <Button
              label={translate("common.retry")}
              isDisabled={!bluetooth.isReady}
              onPress={loadGrants}
            />
          </OutcomeView>
        )}
      </PushedScreen>
    )
  }

  return (
    <PushedScreen
      preset="fixed"
      {...heading}
      headerAction={
        isPending ? (
          <Stack paddingX="md">
            <Spinner />
          </Stack>
        ) : (
          <IconButton
            icon="arrow-clockwise"
            isDisabled={!bluetooth.isReady}
            label={translate("admin.grants.refresh")}
            onPress={loadGrants}
          />
        )
      }
    >
      <Stack gap="sm" paddingX="lg">
        <BluetoothBanner />
        {error !== null && (
          <Banner
            title={translate("admin.grants.loadFailed")}
            message={getAdminErrorMessage(error)}
            onDismiss={clearError}
          />
        )}
        {list.unconfirmedGrant && (
          <Banner
            tone="unlocked"
            message={translate("admin.grants.unconfirmed", {
              label: getGrantLabel(list.unconfirmedGrant),
            })}
          />
        )}
      </Stack>
      <GrantList list={list} />
    </PushedScreen>
  )
})
