import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Banner } from "app/components/base/Banner"
import { Section } from "app/components/base/Section"
import { RadioChips } from "app/components/forms/RadioChips"
import { translate } from "app/i18n/translate"
import { useDateFormats } from "app/i18n/useDateFormats"
import { useAppStores } from "app/models/AppContext"
import type { ShareDraft } from "app/models/sharing/ShareDraft"
import { formatShareWarning } from "app/models/sharing/shareTexts"
import {
  computeShareExpiry,
  SHARE_EXPIRY_DAY_OPTIONS,
  type ShareExpiryDays,
} from "core/sharing/shareExpiry"

export const ExpirySection = observer(function ExpirySection({
  draft,
}: {
  draft: ShareDraft
}): ReactElement {
  const title = translate("sharing.form.expiry")
  return (
    <Section title={title}>
      <RadioChips
        accessibilityLabel={title}
        options={SHARE_EXPIRY_DAY_OPTIONS}
        value={draft.expiryDays}
        formatOption={formatExpiry}
        onChange={(expiryDays) => draft.setFields({ expiryDays })}
      />
      <ExpiryWarning draft={draft} />
    </Section>
  )
})

function formatExpiry(expiryDays: ShareExpiryDays): string {
  return expiryDays === null
    ? translate("sharing.never")
    : translate("sharing.form.expiryDays", { count: expiryDays })
}

/** Expiry counts from creation, so the end time follows the clock. */
const ExpiryWarning = observer(function ExpiryWarning({
  draft,
}: {
  draft: ShareDraft
}): ReactElement {
  const { time } = useAppStores()
  const dateFormats = useDateFormats()
  const expiresAt = computeShareExpiry(draft.expiryDays, time.getWallTimeMs())
  return (
    <Banner
      tone={expiresAt === null ? "unlocked" : "neutral"}
      message={formatShareWarning(draft.selectedLocks.length, expiresAt, dateFormats)}
    />
  )
})
