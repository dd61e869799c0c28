import partition from "lodash/partition"
import sortBy from "lodash/sortBy"
import union from "lodash/union"
import { action, computed, makeObservable, observable, observableRef, reaction } from "mobx"

import type { ScanStore } from "app/models/connections/ScanStore"
import { combineUnsubscribes } from "app/utils/combineUnsubscribes"
import { runWhile } from "app/utils/runWhile"
import type { Unsubscribe } from "core/utils/Emitter"

import type { LockStore } from "./LockStore"

const SCAN_TIMEOUT_MS = 10_000

/** The locks seen since `start`. A serial keeps its index even after its lock stops advertising. */
export class NearbyLockList {
  query = ""
  private serials: string[] = []
  private hasTimedOut = false

  constructor(
    private readonly scan: ScanStore,
    private readonly locks: LockStore,
  ) {
    makeObservable<this, "serials" | "hasTimedOut" | "appendSerials" | "setTimedOut">(this, {
      query: observable,
      serials: observableRef,
      hasTimedOut: observable,
      matches: computed,
      isEmptyAfterTimeout: computed,
      setQuery: action,
      appendSerials: action,
      setTimedOut: action,
    })
  }

  get totalCount(): number {
    return this.serials.length
  }

  /** The serials that contain `query`, which may include the advertised name's prefix. */
  get matches(): { newSerials: string[]; addedSerials: string[] } {
    const digits = this.query.toUpperCase().replace(/^\s*DLC|[\s-]/g, "")
    const [addedSerials, newSerials] = partition(
      this.serials.filter((serial) => serial.includes(digits)),
      (serial) => this.isAdded(serial),
    )
    return { newSerials, addedSerials }
  }

  /** The scan has run for a while and has found no lock that could be added. */
  get isEmptyAfterTimeout(): boolean {
    return this.hasTimedOut && this.serials.every((serial) => this.isAdded(serial))
  }

  start(): Unsubscribe {
    return combineUnsubscribes([
      reaction(
        () => [...this.scan.signalsBySerial.keys()],
        (serials) => this.appendSerials(serials),
        { fireImmediately: true },
      ),
      runWhile(
        () => this.scan.isScanning,
        () => this.startTimeout(),
      ),
    ])
  }

  setQuery(query: string): void {
    this.query = query
  }

  private isAdded(serial: string): boolean {
    return this.locks.findBySerial(serial) !== undefined
  }

  /** Serials that arrive together, as they do at `start`, are ordered strongest first. */
  private appendSerials(serials: string[]): void {
    const sorted = sortBy(serials, (serial) => -(this.scan.getAdvertisement(serial)?.rssi ?? 0))
    this.serials = union(this.serials, sorted)
  }

  private startTimeout(): Unsubscribe {
    this.setTimedOut(false)
    const timer = setTimeout(() => this.setTimedOut(true), SCAN_TIMEOUT_MS)
    return () => clearTimeout(timer)
  }

  private setTimedOut(hasTimedOut: boolean): void {
    this.hasTimedOut = hasTimedOut
  }
}
