import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { App } from "app/App"
import type { Preview } from "dev/preview/Preview"

import { SystemBars } from "./SystemBars"
import { SystemDialog } from "./SystemDialog"

export const PhoneFrame = observer(function PhoneFrame({
  preview,
}: {
  preview: Preview
}): ReactElement {
  const { phone, launchCount } = preview
  const dialog = phone.dialogs.current
  return (
    <div className="phone">
      <main inert={phone.isInBackground}>
        <App key={launchCount} services={phone.services} />
      </main>
      {dialog && (
        <SystemDialog
          title={dialog.title}
          text={dialog.text}
          labels={dialog.labels}
          onAnswer={dialog.answer}
        />
      )}
      {phone.isInBackground && (
        <SystemDialog
          title="Home screen"
          text="Lock Control is in the background."
          labels={["Return to the app"]}
          onAnswer={() => phone.setInBackground(false)}
        />
      )}
      <SystemBars phoneName={phone.name} />
    </div>
  )
})
