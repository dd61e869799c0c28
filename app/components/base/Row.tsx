import type { ReactElement } from "react"

import { Stack, type StackProps } from "./Stack"

interface RowProps extends StackProps {
  canWrap?: boolean
}

export function Row({ canWrap, style, ...props }: RowProps): ReactElement {
  return (
    <Stack
      align="center"
      gap="sm"
      {...props}
      style={[{ flexDirection: "row", flexWrap: canWrap ? "wrap" : "nowrap" }, style]}
    />
  )
}
