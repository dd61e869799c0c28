import type { LockModel } from "app/models/locks/LockModel"
import type { LockStore } from "app/models/locks/LockStore"
import type { LifecycleStore } from "app/models/system/LifecycleStore"
import { combineUnsubscribes } from "app/utils/combineUnsubscribes"
import { runWhile } from "app/utils/runWhile"
import { getNextPoolStep, MAX_CONNECTION_COUNT, type PoolStep } from "core/connections/poolRules"
import { isLockError, LockError } from "core/transport/LockError"
import type { Clock } from "core/utils/Clock"
import type { Unsubscribe } from "core/utils/Emitter"

import { createPoolEntry } from "./createPoolEntry"
import { findConnectTarget } from "./findConnectTarget"
import type { ScanStore } from "./ScanStore"
import { SessionRequest, type SessionRequestOptions } from "./SessionRequest"
import type { SessionEvent, SessionStore } from "./SessionStore"

const UPDATE_INTERVAL_MS = 250
/** Lets every lock in range advertise once, so that the most recently used one connects first. */
const AUTO_CONNECT_DELAY_MS = 300

/** Decides which locks are connected, by the rules in `core/connections/poolRules`. */
export class ConnectionPool {
  private readonly requests = new Set<SessionRequest>()
  private reservedSlotCount = 0
  /** Null while the pool is stopped: in the background, or without Bluetooth. */
  private startedAtMs: number | null = null

  constructor(
    private readonly clock: Clock,
    private readonly locks: LockStore,
    private readonly sessions: SessionStore,
    private readonly scan: ScanStore,
    private readonly lifecycle: LifecycleStore,
  ) {}

  start(): Unsubscribe {
    return combineUnsubscribes([
      runWhile(
        () => this.scan.isScanning,
        () => this.startUpdates(),
      ),
      this.sessions.subscribe((event) => {
        this.handleSessionEvent(event)
      }),
      this.scan.subscribeToAdvertisements(({ serial }) => {
        this.handleAdvertisement(serial)
      }),
    ])
  }

  /** Runs `task` on an open session, which is not evicted meanwhile. Waits up to 10 s for one. */
  async withConnection<Result>(
    lock: LockModel,
    task: (bleId: string) => Promise<Result>,
    options: SessionRequestOptions = {},
  ): Promise<Result> {
    lock.link.leaseCount += 1
    try {
      return await task(await this.waitForSession(lock, options))
    } finally {
      lock.link.leaseCount -= 1
      this.update()
    }
  }

  /** Keeps a slot and the radio free while `task` makes a connection of its own. */
  async withReservedSlot<Result>(task: () => Promise<Result>): Promise<Result> {
    if (this.startedAtMs === null) {
      throw this.createStoppedError()
    }
    this.reservedSlotCount += 1
    try {
      this.closeIdleLinks((lock) => lock.link.state === "opening")
      this.update()
      return await task()
    } finally {
      this.reservedSlotCount -= 1
      this.update()
    }
  }

  /** Gives `lock` the highest priority for a connection until the result is called. */
  watch(lock: LockModel): Unsubscribe {
    lock.link.watcherCount += 1
    lock.link.clearBackoff()
    this.update()
    return () => {
      lock.link.watcherCount -= 1
    }
  }

  private waitForSession(lock: LockModel, options: SessionRequestOptions): Promise<string> {
    return new Promise((resolve, reject) => {
      const nowMs = this.clock.getMonotonicTimeMs()
      const request = new SessionRequest(lock, options, nowMs, resolve, reject)
      if (!this.settleRequest(request)) {
        this.requests.add(request)
      }
    })
  }

  private startUpdates(): Unsubscribe {
    this.startedAtMs = this.clock.getMonotonicTimeMs()
    for (const lock of this.locks.all) {
      lock.link.clearBackoff()
    }
    const timer = setInterval(() => {
      if (this.scan.isDelayed) {
        this.assumeAdvertisements()
      }
      this.update()
    }, UPDATE_INTERVAL_MS)
    return () => {
      clearInterval(timer)
      this.startedAtMs = null
      this.update()
    }
  }

  private handleAdvertisement(serial: string): void {
    for (const request of this.requests) {
      if (request.lock.serial === serial) {
        request.handleAdvertisement(this.clock.getMonotonicTimeMs())
        if (!request.options.isBatch) {
          this.update()
        }
      }
    }
  }

  private assumeAdvertisements(): void {
    const nowMs = this.clock.getMonotonicTimeMs()
    for (const request of this.requests) {
      if (findConnectTarget(this.scan, request.lock, request, nowMs)) {
        request.handleAdvertisement(nowMs)
      }
    }
  }

  private handleSessionEvent(event: SessionEvent): void {
    if (event.type === "failed") {
      for (const request of this.findRequests(event.lock)) {
        request.handleAttemptFailure()
        if (!isLockError(event.error, "out_of_range", "connection_lost", "timeout")) {
          this.requests.delete(request)
          request.reject(event.error)
        }
      }
    }
    if (event.type !== "status") {
      this.update()
    }
  }

  private update(): void {
    for (const request of this.requests) {
      if (this.settleRequest(request)) {
        this.requests.delete(request)
      }
    }
    if (this.startedAtMs === null) {
      this.closeIdleLinks(() => true)
      return
    }
    // A share can expire during a session, which the lock notices only at the next request.
    this.closeIdleLinks((lock) => lock.link.state === "open" && lock.accessProblem !== null)
    for (let step = this.getNextStep(); step; step = this.getNextStep()) {
      this.applyStep(step)
    }
  }

  /** Resolves or rejects `request` if its outcome is known, and returns whether it is. */
  private settleRequest(request: SessionRequest): boolean {
    const { link, id } = request.lock
    if (this.startedAtMs === null) {
      request.reject(this.createStoppedError())
    } else if (request.options.signal?.aborted || !this.locks.findById(id)) {
      request.reject(new LockError("cancelled", `the request for lockId ${id} was cancelled`))
    } else if (request.isExpired(this.clock.getMonotonicTimeMs())) {
      request.reject(new LockError("out_of_range", `no session with lockId ${id} opened in time`))
    } else if (link.state === "open" && link.bleId !== null) {
      request.resolve(link.bleId)
    } else {
      return false
    }
    return true
  }

  private getNextStep(): PoolStep | null {
    const nowMs = this.clock.getMonotonicTimeMs()
    const times = { nowMs, wallTimeMs: this.clock.getWallTimeMs() }
    const requestsByLock = new Map([...this.requests].map((request) => [request.lock, request]))
    const entries = this.locks.all.flatMap((lock) => {
      const request = requestsByLock.get(lock)
      const target = findConnectTarget(this.scan, lock, request, nowMs)
      return createPoolEntry(lock, target, request, times) ?? []
    })
    const isPastDelay = nowMs - (this.startedAtMs ?? nowMs) >= AUTO_CONNECT_DELAY_MS
    return getNextPoolStep(entries, {
      capacity: MAX_CONNECTION_COUNT - this.reservedSlotCount,
      isAutoConnectEnabled: isPastDelay && this.reservedSlotCount === 0,
    })
  }

  private applyStep({ type, lockId }: PoolStep): void {
    const lock = this.locks.getById(lockId)
    const requests = this.findRequests(lock)
    const nowMs = this.clock.getMonotonicTimeMs()
    const target = findConnectTarget(this.scan, lock, requests.at(-1), nowMs)
    if (type === "disconnect") {
      this.sessions.close(lock)
    } else if (target) {
      for (const request of requests) {
        request.handleAttemptStart()
      }
      void this.sessions.open(lock, target.bleId)
    }
  }

  private closeIdleLinks(predicate: (lock: LockModel) => boolean): void {
    for (const lock of this.locks.all) {
      if (lock.link.leaseCount === 0 && predicate(lock)) {
        this.sessions.close(lock)
      }
    }
  }

  private findRequests(lock: LockModel): SessionRequest[] {
    return [...this.requests].filter((request) => request.lock === lock)
  }

  private createStoppedError(): LockError {
    return this.lifecycle.isForeground
      ? new LockError("bluetooth_unavailable", "Bluetooth is off or not permitted")
      : new LockError("cancelled", "the app is in the background")
  }
}
