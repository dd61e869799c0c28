import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Banner } from "app/components/base/Banner"
import { Chip } from "app/components/base/Chip"
import { Row } from "app/components/base/Row"
import { Section } from "app/components/base/Section"
import { translate } from "app/i18n/translate"
import { useDateFormats } from "app/i18n/useDateFormats"
import { useAppStores } from "app/models/AppContext"
import type { ShareDraft } from "app/models/sharing/ShareDraft"
import { formatShareWarning } from "app/models/sharing/shareTexts"
import { computeShareExpiry, SHARE_EXPIRY_DAY_OPTIONS } from "core/sharing/shareExpiry"

export const ExpirySection = observer(function ExpirySection({
  draft,
}: {
  draft: ShareDraft
}): ReactElement {
  const title = translate("sharing.form.expiry")
  return (
    <Section title={title}>
      <Row role="radiogroup" aria-label={title} canWrap>
        {SHARE_EXPIRY_DAY_OPTIONS.map((expiryDays) => (
          <Chip
            key={String(expiryDays)}
            role="radio"
            label={
              expiryDays === null
                ? translate("sharing.form.never")
                : translate("sharing.form.expiryDays", { count: expiryDays })
            }
            isSelected={expiryDays === draft.expiryDays}
            onPress={() => draft.setFields({ expiryDays })}
          />
        ))}
      </Row>
      <ExpiryWarning draft={draft} />
    </Section>
  )
})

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
