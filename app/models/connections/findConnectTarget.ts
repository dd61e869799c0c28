import type { LockModel } from "app/models/locks/LockModel"

import type { ReceivedAdvertisement, ScanStore } from "./ScanStore"
import type { SessionRequest } from "./SessionRequest"

export type ConnectTarget = Pick<ReceivedAdvertisement, "bleId" | "receivedAtMs">

/**
 * Returns the lock's advertisement. None can arrive while the scan is delayed, so a `request` then
 * assumes one from the last known address. An attempt to an absent lock would hold up a whole
 * batch, so a batch assumes it only for a lock that the previous scan saw.
 */
export function findConnectTarget(
  scan: ScanStore,
  lock: LockModel,
  request: SessionRequest | undefined,
  nowMs: number,
): ConnectTarget | undefined {
  if (!request || !scan.isDelayed) {
    return scan.getAdvertisement(lock.serial)
  }
  const storedBleId = request.options.isBatch ? null : lock.record.bleId
  const bleId = scan.getRecentBleId(lock.serial) ?? storedBleId
  return bleId === null ? undefined : { bleId, receivedAtMs: nowMs }
}
