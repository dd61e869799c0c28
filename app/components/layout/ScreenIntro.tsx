import type { ReactElement } from "react"

import type { IconName } from "app/components/base/icons"
import { IconTile } from "app/components/base/IconTile"
import { Stack } from "app/components/base/Stack"
import { Text } from "app/components/base/Text"
import type { Tone } from "app/theme/colors"
import { useIsLargeText } from "app/theme/useIsLargeText"

interface ScreenIntroProps {
  icon: IconName
  tone?: Tone
  title: string
  message: string
}

/** Small enough to leave a field or a card visible below it on a short phone. */
export function ScreenIntro({
  icon,
  tone = "primary",
  title,
  message,
}: ScreenIntroProps): ReactElement {
  const isLargeText = useIsLargeText()
  return (
    <Stack gap="md" paddingX="lg" paddingY="sm" align="center">
      {!isLargeText && <IconTile icon={icon} tone={tone} shape="circle" size={72} />}
      <Stack gap="xs">
        <Text role="heading" preset="title" align="center" isTabular>
          {title}
        </Text>
        <Text preset="callout" color="textSecondary" align="center">
          {message}
        </Text>
      </Stack>
    </Stack>
  )
}
