import type { ComponentProps, ReactElement, ReactNode } from "react"

import { Header } from "app/components/base/Header"
import { Screen } from "app/components/base/Screen"
import { useRootNavigation } from "app/navigators/routes"

interface PushedScreenProps extends Omit<ComponentProps<typeof Screen>, "header"> {
  title: string
  subtitle?: string
  headerAction?: ReactNode
}

/** A screen with a title and a back button. */
export function PushedScreen({
  title,
  subtitle,
  headerAction,
  ...screen
}: PushedScreenProps): ReactElement {
  const navigation = useRootNavigation()
  return (
    <Screen
      header={
        <Header
          title={title}
          subtitle={subtitle}
          action={headerAction}
          onBack={() => navigation.goBack()}
        />
      }
      {...screen}
    />
  )
}
