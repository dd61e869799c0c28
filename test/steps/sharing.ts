import { ImportDraft } from "app/models/sharing/ImportDraft"
import type { CreatedShare, ShareInput } from "app/models/sharing/ShareIssuer"
import type { SimulatedLock } from "dev/simulator/SimulatedLock"
import type { RunningApp } from "test/launchStores"

/** Issues a share that names no recipient or group and lasts one day, unless `input` differs. */
export function issueShare(
  app: RunningApp,
  locks: SimulatedLock[],
  input: Partial<ShareInput> = {},
): Promise<CreatedShare> {
  const defaults = { groupName: null, expiryDays: 1, recipient: "" } as const
  return app.shareIssuer.createShare({ locks: locks.map(app.getModel), ...defaults, ...input })
}

export function createImportDraft(app: RunningApp, text: string): ImportDraft {
  return new ImportDraft(app, app.shareImport.parseShare(text))
}

/** Imports with the default choices. */
export async function importShare(app: RunningApp, text: string): Promise<void> {
  await createImportDraft(app, text).importShare()
}
