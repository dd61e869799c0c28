import { addBreadcrumb, captureException, init } from "@sentry/react-native"

import type { Breadcrumb, CrashReporter } from "app/services/AppServices"

import { scrubBreadcrumb, scrubEvent } from "./scrubbing"

function formatBreadcrumb(breadcrumb: Breadcrumb): string {
  return breadcrumb.category === "screen"
    ? breadcrumb.name
    : `${breadcrumb.action}: ${breadcrumb.result}`
}

/**
 * Starts Sentry. Metro embeds the DSN from `sentry.options.json`; without it, nothing is sent.
 * Never add `Sentry.wrap`: it records the label of every touched element, lock names included.
 */
export function createCrashReporter(): CrashReporter {
  init({
    // With an options file, the SDK otherwise expects native code to have started it.
    autoInitializeNativeSdk: true,
    enableAutoSessionTracking: false,
    // Native crash reports bypass the callbacks below, so they get no iOS touch or URL breadcrumbs.
    enableAutoBreadcrumbTracking: false,
    enableNetworkBreadcrumbs: false,
    beforeBreadcrumb: scrubBreadcrumb,
    beforeSend: scrubEvent,
  })

  return {
    capture(error) {
      captureException(error)
    },
    addBreadcrumb(breadcrumb) {
      addBreadcrumb({ category: breadcrumb.category, message: formatBreadcrumb(breadcrumb) })
    },
  }
}
