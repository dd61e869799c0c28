import type { Breadcrumb, CrashReporter } from "app/services/AppServices"

export class FakeCrashReporter implements CrashReporter {
  readonly errors: unknown[] = []
  readonly breadcrumbs: Breadcrumb[] = []

  capture(error: unknown): void {
    this.errors.push(error)
  }

  addBreadcrumb(breadcrumb: Breadcrumb): void {
    this.breadcrumbs.push(breadcrumb)
  }
}
