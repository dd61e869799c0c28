import type { AppStateSource, AppStateStatus } from "app/services/AppServices"
import { Emitter, type Unsubscribe } from "core/utils/Emitter"

export class FakeAppState implements AppStateSource {
  private status: AppStateStatus = "active"
  private readonly changes = new Emitter<AppStateStatus>()

  getStatus(): AppStateStatus {
    return this.status
  }

  setStatus(status: AppStateStatus): void {
    if (status !== this.status) {
      this.status = status
      this.changes.emit(status)
    }
  }

  subscribe(listener: (status: AppStateStatus) => void): Unsubscribe {
    return this.changes.subscribe(listener)
  }
}
