import { nanoid } from "nanoid"
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  type GetOptions,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from "react-native-keychain"

import type { AuthenticationResult, DeviceAuthentication } from "app/services/AppServices"

// The library has no call that only authenticates. Instead, the app reads a sentinel item that the
// system releases only after authentication. Its content is irrelevant.
const SENTINEL_SERVICE = "app-lock"

/** `unusable`: the sentinel is missing, is not protected, or has an invalid key. */
type SentinelResult = AuthenticationResult | "unusable"

const RESULT_BY_ERROR_CODE = new Map<unknown, SentinelResult>([
  [ERROR_CODE.AUTH_CANCELED, "cancelled"],
  [ERROR_CODE.BIOMETRIC_LOCKOUT, "locked_out"],
  [ERROR_CODE.BIOMETRIC_LOCKOUT_PERMANENT, "locked_out"],
  [ERROR_CODE.PASSCODE_NOT_SET, "unavailable"],
  [ERROR_CODE.AUTH_INVALIDATED, "unusable"],
  // Android reports this after it has replaced an unrecoverable key.
  [ERROR_CODE.INTERNAL_ERROR, "unusable"],
])

function classifyError(error: unknown): SentinelResult {
  const code = error instanceof Object && "code" in error ? error.code : undefined
  return RESULT_BY_ERROR_CODE.get(code) ?? "failed"
}

function getOptions(service: string, promptTitle: string): GetOptions {
  return {
    service,
    accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
    authenticationPrompt: { title: promptTitle },
  }
}

async function readSentinel(options: GetOptions): Promise<SentinelResult> {
  // A missing item, and an Android item under any other cipher, resolve without a prompt.
  const item = await getGenericPassword(options)
  const isProtected = item && (item.storage === "keychain" || item.storage === STORAGE_TYPE.AES_GCM)
  return isProtected ? "success" : "unusable"
}

/** Android prompts for the write and allows the read for 5 s. iOS prompts only for the read. */
async function recreateSentinel(options: GetOptions): Promise<SentinelResult> {
  await resetGenericPassword({ service: options.service })
  await setGenericPassword("sentinel", "sentinel", {
    ...options,
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM,
  })
  return readSentinel(options)
}

/**
 * On Android, a cancelled first prompt leaves a key without an item, and `resetGenericPassword`
 * cannot delete such a key. Once that key is invalidated, only another service name works.
 */
async function readTemporarySentinel(promptTitle: string): Promise<SentinelResult> {
  const service = `${SENTINEL_SERVICE}.${nanoid()}`
  try {
    return await recreateSentinel(getOptions(service, promptTitle))
  } finally {
    await resetGenericPassword({ service })
  }
}

async function authenticate(promptTitle: string): Promise<AuthenticationResult> {
  if (!(await isPasscodeAuthAvailable())) {
    return "unavailable"
  }
  const options = getOptions(SENTINEL_SERVICE, promptTitle)
  let result = await readSentinel(options).catch(classifyError)
  if (result === "unusable") {
    result = await recreateSentinel(options).catch(classifyError)
  }
  if (result === "unusable") {
    result = await readTemporarySentinel(promptTitle).catch(classifyError)
  }
  return result === "unusable" ? "failed" : result
}

export const deviceAuthentication: DeviceAuthentication = {
  isAvailable: isPasscodeAuthAvailable,
  authenticate: (promptTitle) => authenticate(promptTitle).catch(() => "failed"),
}
