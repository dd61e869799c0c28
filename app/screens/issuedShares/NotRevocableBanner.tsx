import type { ReactElement } from "react"

import { Banner } from "app/components/base/Banner"
import { translate } from "app/i18n/translate"
import type { SharedLockState } from "app/models/sharing/IssuedShareStore"
import { formatNameList } from "app/models/sharing/shareTexts"

export function NotRevocableBanner({ locks }: { locks: SharedLockState[] }): ReactElement | null {
  const names = locks.filter(({ status }) => status === "not_revocable").map(({ name }) => name)
  if (names.length === 0) {
    return null
  }
  return (
    <Banner
      title={translate("sharing.issued.notRevocableTitle")}
      message={translate("sharing.issued.notRevocableMessage", { names: formatNameList(names) })}
    />
  )
}
