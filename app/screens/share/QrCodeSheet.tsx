import type { ReactElement } from "react"
import { StyleSheet, useWindowDimensions, View } from "react-native"

import { Button } from "app/components/base/Button"
import { Sheet } from "app/components/base/Sheet"
import { translate } from "app/i18n/translate"
import { radii, spacing } from "app/theme/spacing"

import { QrCode } from "./QrCode"

const MAX_SIZE = 350

interface QrCodeSheetProps {
  url: string
  isOpen: boolean
  onClose: () => void
}

export function QrCodeSheet({ url, isOpen, onClose }: QrCodeSheetProps): ReactElement {
  const size = Math.min(MAX_SIZE, useWindowDimensions().width - 2 * (spacing.lg + spacing.xs))
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={translate("sharing.ready.qrCodeTitle")}
      message={translate("sharing.ready.qrCodeMessage")}
    >
      <View
        accessible
        role="img"
        aria-label={translate("sharing.ready.qrCodeLabel")}
        style={styles.frame}
      >
        <QrCode text={url} size={size} />
      </View>
      <Button preset="secondary" label={translate("common.close")} onPress={onClose} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  frame: { alignSelf: "center", borderRadius: radii.md, overflow: "hidden" },
})
