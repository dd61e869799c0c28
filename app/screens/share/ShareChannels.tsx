import { observer } from "mobx-react-lite"
import { type ReactElement, useState } from "react"

import { Banner } from "app/components/base/Banner"
import { Button } from "app/components/base/Button"
import { Row } from "app/components/base/Row"
import { Stack } from "app/components/base/Stack"
import { Text } from "app/components/base/Text"
import { translate } from "app/i18n/translate"
import { useDateFormats } from "app/i18n/useDateFormats"
import { useAppServices, useAppStores } from "app/models/AppContext"
import type { CreatedShare } from "app/models/sharing/ShareIssuer"
import { composeShareMessage } from "app/models/sharing/shareTexts"
import { buildMailtoUrl } from "core/sharing/mailtoUrl"
import { canFitInQrCode } from "core/sharing/shareQrCode"

import { QrCodeSheet } from "./QrCodeSheet"

/** The ways to pass a share on. None can confirm delivery, so none shows progress or success. */
export const ShareChannels = observer(function ShareChannels({
  createdShare,
}: {
  createdShare: CreatedShare
}): ReactElement {
  const { shareSheet } = useAppServices()
  const { settings } = useAppStores()
  const { subject, body } = composeShareMessage(createdShare, settings.userLabel, useDateFormats())
  const [failure, setFailure] = useState<"share_sheet" | "no_mail_app" | null>(null)
  const [isQrCodeOpen, setIsQrCodeOpen] = useState(false)
  const hasQrCode = canFitInQrCode(createdShare.url)

  function openShareSheet(): void {
    setFailure(null)
    shareSheet.shareText(body).catch(() => setFailure("share_sheet"))
  }

  async function openMailDraft(): Promise<void> {
    const hasMailApp = await shareSheet.openMailDraft(buildMailtoUrl(subject, body))
    setFailure(hasMailApp ? null : "no_mail_app")
  }

  return (
    <Stack gap="sm">
      {failure && (
        <Banner
          message={translate(`sharing.ready.failure.${failure}`)}
          onDismiss={() => setFailure(null)}
        />
      )}
      <Button
        icon="export"
        label={translate("sharing.ready.shareMessage")}
        onPress={openShareSheet}
      />
      <Row canWrap>
        <Button
          preset="secondary"
          isFlexible
          icon="envelope-simple"
          label={translate("sharing.ready.email")}
          onPress={() => void openMailDraft()}
        />
        <Button
          preset="secondary"
          isFlexible
          icon="qr-code"
          label={translate("sharing.ready.qrCode")}
          isDisabled={!hasQrCode}
          onPress={() => setIsQrCodeOpen(true)}
        />
      </Row>
      {hasQrCode ? (
        <QrCodeSheet
          url={createdShare.url}
          isOpen={isQrCodeOpen}
          onClose={() => setIsQrCodeOpen(false)}
        />
      ) : (
        <Banner tone="neutral" message={translate("sharing.ready.qrCodeTooLarge")} />
      )}
      <Text preset="caption" color="textSecondary" align="center">
        {translate("sharing.ready.shownOnce")}
      </Text>
    </Stack>
  )
})
