/** What users do. Each step picks its variant from `value`, an arbitrary natural number. */

import { millisecondsInDay } from "date-fns/constants"

import { canShare } from "app/models/sharing/ShareIssuer"
import type { SimulatedLock } from "dev/simulator/SimulatedLock"

import { MAX_START_DELAY_MS } from "./AccessLedger"
import type { Model } from "./Model"
import type { ModelPhone } from "./ModelPhone"

export interface StepContext {
  model: Model
  phone: ModelPhone
  lock: SimulatedLock
  value: number
}

const SHORT_SHARE_LIFETIME_MS = 15_000

export function pickOption<Option>(options: readonly Option[], value: number): Option {
  return options[value % options.length]
}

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

/** Independent fault steps rarely coincide with a command, so this step and the next force it. */
async function sendDelayedCommand(context: StepContext) {
  const { model, lock } = context
  model.site.radio.setRequestDelay(lock.serial, MAX_START_DELAY_MS + 1_000)
  await sendCommand(context)
  model.site.radio.setRequestDelay(lock.serial, 0)
}

async function sendUnansweredCommand(context: StepContext) {
  context.model.site.radio.dropAfterPackets(context.lock.serial, "to_phone", 0)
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
  const { model, phone, value } = context
  const storedLock = findStoredLock(context)
  if (!storedLock || !canShare(storedLock)) return
  const label = `Share ${model.nextNumber++}`
  const recipientPhone = model.phones.findLast((candidate) => candidate !== phone)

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
  model.ledger.accessByCredential.set(payloads[0].credential, {
    serial,
    level: "share",
    credentialId: issuerCredentialId,
    label,
    shareId,
    expiresAt: share.expiresAt,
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
  const { model, lock, value } = context
  const { admin, storedLock } = session
  const level = pickOption(["user", "admin"] as const, value)
  const candidates = model.ledger.findAccess(lock.serial, () => true)

  const outcome = await admin.changePin(storedLock, level, String(900_000 + model.nextNumber++))

  if (outcome === "confirmed") {
    const endedIds = candidates
      .filter((access) => access.level === level)
      .map((access) => access.credentialId)
      .filter((credentialId) => credentialId !== storedLock.record.credentialId)
    const hasEnded = (access) =>
      endedIds.includes(access.credentialId) || (level === "user" && access.level === "share")
    model.ledger.endAccess(candidates.filter(hasEnded))
  }
}

async function revokeGrant(context: StepContext) {
  const session = await signInAsAdmin(context)
  if (!session) return
  const { model, lock, value } = context
  const grants = await session.admin.listGrants(session.storedLock)
  const grant = pickOption(grants, value)
  if (!grant || grant.isCaller) return
  const matches = model.ledger.findAccess(lock.serial, ({ label }) => label === grant.label)

  const outcome = await session.admin.revokeGrant(session.storedLock, grant)

  // A phone that entered a PIN twice has two credentials, which the label cannot tell apart.
  const isUnique = grants.filter(({ label }) => label === grant.label).length === 1
  if (outcome === "confirmed" && isUnique && matches.length === 1) {
    model.ledger.endAccess(matches)
  }
}

async function setDelay(context: StepContext) {
  const session = await signInAsAdmin(context)
  await session?.admin.setDelay(session.storedLock, pickOption([5, null], context.value))
}

export const USER_STEPS = {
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
