import { Component, type ReactNode } from "react"

import { UiProvider } from "app/components/base/UiProvider"
import type { AppServices } from "app/services/AppServices"

import { FailureScreen } from "./FailureScreen"

interface ErrorBoundaryProps {
  services: Pick<AppServices, "crashReporter" | "splashScreen">
  children: ReactNode
}

/** Reports a rendering error and offers to mount the screens again. The stores keep running. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false }

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true }
  }

  override componentDidCatch(error: Error): void {
    this.props.services.crashReporter.capture(error)
    this.props.services.splashScreen.hide()
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children
    }
    return (
      <UiProvider>
        <FailureScreen cause="crash" onRetry={() => this.setState({ hasError: false })} />
      </UiProvider>
    )
  }
}
