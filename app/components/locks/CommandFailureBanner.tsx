import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Banner } from "app/components/base/Banner"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import type { LockModel } from "app/models/locks/LockModel"

/** Shows why the last tap on `lock` failed. */
export const CommandFailureBanner = observer(function CommandFailureBanner({
  lock,
}: {
  lock: LockModel
}): ReactElement | null {
  const { commands } = useAppStores()
  const failure = commands.getFailure(lock)
  const titleKey = failure?.reason === "no_response" ? "unconfirmedTitle" : "title"
  return failure ? (
    <Banner
      title={translate(`status.failure.${titleKey}.${failure.command}`, { name: lock.record.name })}
      message={translate(`status.failure.${failure.reason}`)}
      onDismiss={() => commands.dismissFailure(lock)}
    />
  ) : null
})
