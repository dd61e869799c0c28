import type { ReactElement, ReactNode } from "react"

import { useAnnouncement } from "app/components/base/announcements"
import { EmptyState } from "app/components/base/EmptyState"
import type { IconName } from "app/components/base/icons"
import { IconTile } from "app/components/base/IconTile"
import type { Tone } from "app/theme/colors"

interface OutcomeViewProps {
  icon: IconName
  tone: Tone
  title: string
  message: string
  /** The action buttons. */
  children?: ReactNode
}

/** Fills a screen with the result of an action, and announces it. */
export function OutcomeView({ icon, tone, ...content }: OutcomeViewProps): ReactElement {
  useAnnouncement(`${content.title}. ${content.message}`)
  return (
    <EmptyState
      illustration={<IconTile icon={icon} tone={tone} shape="circle" size={104} />}
      {...content}
    />
  )
}
