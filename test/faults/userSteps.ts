import { millisecondsInDay } from "date-fns/constants"

import { canShare } from "app/models/sharing/ShareIssuer"

import { type Access, MAX_START_DELAY_MS } from "./AccessLedger"
import { pickOption, type StepContext } from "./stepContext"

const SHORT_SHARE_LIFETIME_MS = 15_000

function findStoredLock({ phone, lock }: StepContext) {
  return phone.app.locks.findBySerial(lock.serial)
}

async function sendCommand(context: StepContext) {
  const storedLock = findStoredLock(context)
  if (storedLock) {
    context.phone.tappedSerials.add(storedLock.serial)
    await context.phone.app.commands.send(storedLock, pickOption(["lock", "unlock"], context.value))
  }
}

/** Independent fault steps rarely coincide with a command, so this step and the next combine both. */
async function sendDelayedCommand(context: StepContext) {
  const { simulation, lock } = context
  simulation.site.radio.setRequestDelay(lock.serial, MAX_START_DELAY_MS + 1_000)
  await sendCommand(context)
  simulation.site.radio.setRequestDelay(lock.serial, 0)
}

async function sendUnansweredCommand(context: StepContext) {
  context.simulation.site.radio.dropAfterPackets(context.lock.serial, "to_phone", 0)
  await sendCommand(context)
}

async function runQuickAction({ phone: { app, tappedSerials }, value }: StepContext) {
  app.locks.all.forEach(({ serial }) => tappedSerials.add(serial))
  await app.quickActions.run(pickOption(["lock", "unlock"], value), app.locks.all, null)
}

async function enterPin(context: StepContext) {
  const { phone, lock, value } = context
  const pin = pickOption([lock.pins.user, lock.pins.admin, "0000"], value)
  const storedLock = findStoredLock(context)
  await (storedLock
    ? phone.app.pairing.restoreAccess(storedLock, pin)
    : phone.app.pairing.addLock({ serial: lock.serial, pin, name: lock.serial, groupId: null }))
}

async function shareLock(context: StepContext) {
  const { simulation, phone, lock, value } = context
  const storedLock = findStoredLock(context)
  if (!storedLock || !canShare(storedLock)) return
  const label = `Share ${simulation.nextUniqueNumber++}`
  const recipientPhone = simulation.phones.findLast((candidate) => candidate !== phone)!

  // Creating the share nearly a day in the past makes it expire within the sequence.
  const { clock } = phone.services
  const { wallTimeOffsetMs } = clock
  clock.wallTimeOffsetMs = SHORT_SHARE_LIFETIME_MS - millisecondsInDay
  const creation = phone.app.shareIssuer.createShare({
    locks: [storedLock],
    groupName: null,
    expiryDays: pickOption([null, 1], value),
    recipient: label,
  })
  clock.wallTimeOffsetMs = wallTimeOffsetMs
  const { share, url } = await creation

  const payloads = recipientPhone.app.shareImport.parseShare(url)
  const [{ serial, shareId, issuerCredentialId }] = share.locks
  simulation.ledger.accessByCredential.set(payloads[0].credential, {
    serial,
    level: "share",
    credentialId: issuerCredentialId,
    label,
    shareId,
    expiresAt: share.expiresAt,
    issuedAtSequence: lock.status.logSequence,
  })
  await recipientPhone.app.shareImport.importLocks(payloads, null)
}

async function revokeShare({ phone: { app }, value }: StepContext) {
  if (app.issuedShares.all.length > 0) {
    await app.issuedShares.revoke(pickOption(app.issuedShares.all, value))
  }
}

async function signInAsAdmin(context: StepContext) {
  const storedLock = findStoredLock(context)
  if (!storedLock || storedLock.isShared) return null
  const { admin } = context.phone.app
  await admin.signIn(storedLock, context.lock.pins.admin)
  return { admin, storedLock }
}

async function changePin(context: StepContext) {
  const session = await signInAsAdmin(context)
  if (!session) return
  const { simulation, lock, value } = context
  const { admin, storedLock } = session
  const level = pickOption(["user", "admin"] as const, value)
  const candidates = simulation.ledger.filterAccesses(lock.serial, () => true)

  const outcome = await admin.changePin(
    storedLock,
    level,
    String(900_000 + simulation.nextUniqueNumber++),
  )

  if (outcome === "confirmed") {
    const endedIds = candidates
      .filter((access) => access.level === level)
      .map((access) => access.credentialId)
      .filter((credentialId) => credentialId !== storedLock.record.credentialId)
    const hasEnded = (access: Access) =>
      endedIds.includes(access.credentialId) || (level === "user" && access.level === "share")
    simulation.ledger.endAccess(candidates.filter(hasEnded))
  }
}

async function revokeGrant(context: StepContext) {
  const session = await signInAsAdmin(context)
  if (!session) return
  const { simulation, lock, value } = context
  const grants = await session.admin.listGrants(session.storedLock)
  const grant = pickOption(grants, value)
  if (!grant || grant.isCaller) return
  const matches = simulation.ledger.filterAccesses(
    lock.serial,
    ({ label }) => label === grant.label,
  )

  const outcome = await session.admin.revokeGrant(session.storedLock, grant)

  // A phone that entered a PIN twice has two credentials, which the label cannot tell apart.
  const isUnique = grants.filter(({ label }) => label === grant.label).length === 1
  if (outcome === "confirmed" && isUnique && matches.length === 1) {
    simulation.ledger.endAccess(matches)
  }
}

async function setDelay(context: StepContext) {
  const session = await signInAsAdmin(context)
  await session?.admin.setDelay(session.storedLock, pickOption([5, null], context.value))
}

export const USER_STEPS: Record<string, (context: StepContext) => Promise<void>> = {
  sendCommand,
  sendDelayedCommand,
  sendUnansweredCommand,
  runQuickAction,
  enterPin,
  shareLock,
  revokeShare,
  changePin,
  revokeGrant,
  setDelay,
}
