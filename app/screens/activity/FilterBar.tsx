import type { ReactElement, ReactNode } from "react"

import { ChipRow } from "app/components/base/ChipRow"
import { Stack } from "app/components/base/Stack"

export function FilterBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <Stack paddingX="lg">
      <ChipRow>{children}</ChipRow>
    </Stack>
  )
}
