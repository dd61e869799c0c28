import type {
  AuthenticationResult,
  BluetoothPermission,
  DeviceAuthentication,
  PermissionStatus,
  ShareSheet,
} from "app/services/AppServices"
import type { PreviewPhone } from "dev/preview/PreviewPhone"

export function createBluetoothPermission(phone: PreviewPhone): BluetoothPermission {
  async function showSettings(text: string, label: string): Promise<boolean> {
    const choices = { [label]: true, Close: false }
    return phone.dialogs.show({ title: "Phone settings", text, choices, cancelResult: false })
  }

  return {
    check: () => Promise.resolve(phone.settings.permission),

    async request() {
      if (phone.settings.permission === "requestable") {
        const permission = await phone.dialogs.show<PermissionStatus>({
          title: "Allow Bluetooth?",
          text: "Lock Control would like to find and connect to nearby devices.",
          choices: { Allow: "granted", "Don't allow": "blocked" },
          cancelResult: "requestable",
        })
        phone.setSettings({ permission })
      }
      return phone.settings.permission
    },

    async openAppSettings() {
      if (await showSettings("Permissions for Lock Control", "Allow")) {
        phone.changeSystemSettings({ permission: "granted" })
      }
    },

    async openBluetoothSettings() {
      if (await showSettings("Bluetooth is off", "Turn on")) {
        phone.changeSystemSettings({ isBluetoothOn: true })
      }
    },
  }
}

export function createDeviceAuthentication(phone: PreviewPhone): DeviceAuthentication {
  return {
    isAvailable: () => Promise.resolve(phone.settings.isAuthenticationEnrolled),

    async authenticate(title) {
      if (!phone.settings.isAuthenticationEnrolled) return "unavailable"
      return phone.dialogs.show<AuthenticationResult>({
        title,
        text: "Use your face, fingerprint or passcode.",
        choices: {
          Approve: "success",
          Fail: "failed",
          "Lock out": "locked_out",
          Cancel: "cancelled",
        },
        cancelResult: "cancelled",
      })
    },
  }
}

export function createShareSheet(phone: PreviewPhone): ShareSheet {
  async function showMessage(title: string, message: string, header = ""): Promise<void> {
    phone.sharedMessages.emit(message)
    const choices = { Copy: true, Close: false }
    if (await phone.dialogs.show({ title, text: header + message, choices, cancelResult: false })) {
      await navigator.clipboard.writeText(message)
    }
  }

  return {
    shareText: (message) => showMessage("Share", message),

    openMailDraft(mailtoUrl) {
      if (phone.settings.hasMailApp) {
        const { searchParams } = new URL(mailtoUrl)
        const subject = searchParams.get("subject") ?? ""
        const header = `Subject: ${subject}\n\n`
        void showMessage("Mail draft", searchParams.get("body") ?? "", header)
      }
      return Promise.resolve(phone.settings.hasMailApp)
    },
  }
}
