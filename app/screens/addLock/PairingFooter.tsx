import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { useAnnouncement } from "app/components/base/announcements"
import { Banner } from "app/components/base/Banner"
import { Button } from "app/components/base/Button"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"

interface PairingFooterProps {
  label: string
  isPending: boolean
  error: string | undefined
  onDismissError: () => void
  onSubmit: () => void
}

export const PairingFooter = observer(function PairingFooter({
  label,
  isPending,
  error,
  onDismissError,
  onSubmit,
}: PairingFooterProps): ReactElement {
  const { bluetooth } = useAppStores()
  const pendingLabel = isPending ? translate("addLock.pin.checking") : null
  useAnnouncement(pendingLabel)
  return (
    <>
      {error && <Banner message={error} onDismiss={onDismissError} />}
      <Button
        label={pendingLabel ?? label}
        isLoading={isPending}
        isDisabled={!bluetooth.isReady}
        onPress={onSubmit}
      />
    </>
  )
})
