import type { AppServices } from "app/services/AppServices"
import type { SharedFile } from "dev/fakes/FakeFileExport"
import type { PreviewPhone } from "dev/preview/PreviewPhone"

import { DatePicker } from "./DatePicker"
import {
  createBluetoothPermission,
  createDeviceAuthentication,
  createShareSheet,
} from "./dialogServices"
import { firmwareFiles } from "./firmwareFiles"

/** The phone's fakes, with a visible stand-in for each service that has a system interface. */
export function createPreviewServices(phone: PreviewPhone): AppServices {
  phone.simulated.fileExport.subscribeToSharedFile(downloadFile)
  return {
    ...phone.simulated,
    bluetoothPermission: createBluetoothPermission(phone),
    deviceAuthentication: createDeviceAuthentication(phone),
    shareSheet: createShareSheet(phone),
    clipboard: { getText: () => navigator.clipboard.readText() },
    crashReporter: { capture: (error) => console.error(error), addBreadcrumb: () => undefined },
    firmwareFiles,
    DatePicker,
  }
}

function downloadFile({ fileName, mimeType, text }: SharedFile): void {
  const link = document.createElement("a")
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }))
  link.download = fileName
  link.click()
  URL.revokeObjectURL(link.href)
}
