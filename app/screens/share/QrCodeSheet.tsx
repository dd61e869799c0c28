import type { ReactElement } from "react"
import { StyleSheet, useWindowDimensions, View } from "react-native"
import QRCode from "react-native-qrcode-svg"

import { Button } from "app/components/base/Button"
import { Sheet } from "app/components/base/Sheet"
import { translate } from "app/i18n/translate"
import { lightColors } from "app/theme/colors"
import { radii, spacing } from "app/theme/spacing"
import { QR_ERROR_CORRECTION_LEVEL } from "core/sharing/shareQrCode"

const MAX_SIZE = 350
/** At least the standard's 4 modules, since the shortest share URL needs over 67 modules a side. */
const QUIET_ZONE_RATIO = 0.06

interface QrCodeSheetProps {
  url: string
  isOpen: boolean
  onClose: () => void
}

/** The code is dark on white in both themes, because many cameras cannot read an inverted one. */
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
        <QRCode
          value={url}
          size={size}
          quietZone={size * QUIET_ZONE_RATIO}
          ecl={QR_ERROR_CORRECTION_LEVEL}
          color={lightColors.text}
          backgroundColor={lightColors.card}
        />
      </View>
      <Button preset="secondary" label={translate("common.close")} onPress={onClose} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  frame: { alignSelf: "center", borderRadius: radii.md, overflow: "hidden" },
})
