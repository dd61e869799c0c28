import type { ReactElement, ReactNode } from "react"

import { translate } from "app/i18n/translate"

import { Button } from "./Button"
import { Sheet, type SheetProps } from "./Sheet"
import { Stack } from "./Stack"

interface ConfirmationSheetProps extends Omit<SheetProps, "isDismissible"> {
  confirmLabel: string
  cancelLabel?: string
  /** Does not close the sheet, so that it can show progress or an error. */
  onConfirm: () => void
  isDestructive?: boolean
  isLoading?: boolean
  children?: ReactNode
}

export function ConfirmationSheet({
  confirmLabel,
  cancelLabel = translate("common.cancel"),
  onConfirm,
  isDestructive,
  isLoading,
  children,
  ...sheet
}: ConfirmationSheetProps): ReactElement {
  return (
    <Sheet {...sheet} isDismissible={!isLoading}>
      {children}
      <Stack gap="sm">
        <Button
          preset={isDestructive ? "destructive" : "primary"}
          label={confirmLabel}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button
          preset="secondary"
          label={cancelLabel}
          isDisabled={isLoading}
          onPress={sheet.onClose}
        />
      </Stack>
    </Sheet>
  )
}
