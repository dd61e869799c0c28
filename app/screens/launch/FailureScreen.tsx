import type { ReactElement } from "react"

import { Button } from "app/components/base/Button"
import { EmptyState } from "app/components/base/EmptyState"
import { Screen } from "app/components/base/Screen"
import { ErrorIllustration } from "app/components/illustrations/ErrorIllustration"
import { translate } from "app/i18n/translate"

interface FailureScreenProps {
  cause: "launch" | "crash"
  onRetry: () => void
}

export function FailureScreen({ cause, onRetry }: FailureScreenProps): ReactElement {
  return (
    <Screen>
      <EmptyState
        illustration={<ErrorIllustration />}
        title={translate(`shell.failure.${cause}.title`)}
        message={translate(`shell.failure.${cause}.message`)}
      >
        <Button label={translate("common.retry")} onPress={onRetry} />
      </EmptyState>
    </Screen>
  )
}
