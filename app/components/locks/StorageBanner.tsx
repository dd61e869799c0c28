import { observer } from "mobx-react-lite"
import { type ReactElement, useState } from "react"

import { Banner } from "app/components/base/Banner"
import { ConfirmationSheet } from "app/components/base/ConfirmationSheet"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import { useAsyncAction } from "app/utils/useAsyncAction"

/** Reports unreadable data and failed background writes. Renders nothing if there are none. */
export const StorageBanner = observer(function StorageBanner(): ReactElement | null {
  const { storage } = useAppStores()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { run, isPending, errorMessage } = useAsyncAction()

  async function archiveValues(): Promise<void> {
    await storage.archiveUnreadableValues()
    setIsSheetOpen(false)
  }

  if (storage.unreadableKeys.length > 0) {
    return (
      <>
        <Banner
          title={translate("shell.storage.unreadableTitle")}
          message={translate("shell.storage.unreadableMessage")}
          action={{ label: translate("shell.storage.review"), onPress: () => setIsSheetOpen(true) }}
        />
        <ConfirmationSheet
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
          title={translate("shell.storage.archiveTitle")}
          message={translate("shell.storage.archiveMessage")}
          confirmLabel={translate("shell.storage.archive")}
          isDestructive
          isLoading={isPending}
          onConfirm={() => run(archiveValues)}
        >
          {errorMessage && <Banner message={errorMessage} />}
        </ConfirmationSheet>
      </>
    )
  }
  return storage.hasFailedWrites ? (
    <Banner
      title={translate("shell.storage.unsavedTitle")}
      message={translate("shell.storage.unsavedMessage")}
      action={{
        label: translate("common.retry"),
        onPress: () => run(() => storage.retryFailedWrites()),
      }}
    />
  ) : null
})
