import type { ReactElement } from "react"

import { Stack } from "app/components/base/Stack"
import { ShieldIllustration } from "app/components/illustrations/ShieldIllustration"

/**
 * On return from the background, the phone shows the last frame before JavaScript can lock the app.
 * This is that frame.
 */
export function BackgroundCover(): ReactElement {
  return (
    <Stack isFlexible justify="center" padding="xxl">
      <ShieldIllustration />
    </Stack>
  )
}
