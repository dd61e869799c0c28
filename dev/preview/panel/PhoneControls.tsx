import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import type { Preview } from "dev/preview/Preview"

import { Select, Switch } from "./controls"

export const PhoneControls = observer(function PhoneControls({
  preview,
}: {
  preview: Preview
}): ReactElement {
  const { phone } = preview
  const { settings } = phone

  function corruptGroups(): void {
    phone.corruptGroups()
    preview.restartApp()
  }

  return (
    <div className="card">
      <Select
        label="Phone"
        value={phone}
        options={preview.phones.map((value) => ({ value, label: value.name }))}
        onChange={(value) => preview.switchPhone(value)}
      />
      <Switch
        label="Bluetooth"
        isOn={settings.isBluetoothOn}
        onChange={(isBluetoothOn) => phone.setSettings({ isBluetoothOn })}
      />
      <Select
        label="Permission"
        value={settings.permission}
        options={[
          { value: "granted", label: "Granted" },
          { value: "requestable", label: "Not requested" },
          { value: "blocked", label: "Denied" },
        ]}
        onChange={(permission) => phone.changeSystemSettings({ permission })}
      />
      <Switch
        label="Device authentication"
        isOn={settings.isAuthenticationEnrolled}
        onChange={(isAuthenticationEnrolled) =>
          phone.changeSystemSettings({ isAuthenticationEnrolled })
        }
      />
      <Switch
        label="Mail app"
        isOn={settings.hasMailApp}
        onChange={(hasMailApp) => phone.setSettings({ hasMailApp })}
      />
      <Select
        label="Storage"
        value={settings.storageFault}
        options={[
          { value: "none", label: "Working" },
          { value: "write", label: "Writes fail" },
          { value: "read", label: "Reads fail" },
        ]}
        onChange={(storageFault) => phone.setSettings({ storageFault })}
      />
      <Switch
        label="In background"
        isOn={phone.isInBackground}
        onChange={(isInBackground) => phone.setInBackground(isInBackground)}
      />
      <div className="actions">
        <button onClick={() => phone.returnFromBackground(2)}>Away for 2 minutes</button>
        <button onClick={() => preview.restartApp()}>Restart app</button>
        <button onClick={corruptGroups}>Corrupt groups</button>
      </div>
    </div>
  )
})
