import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import type { Preview } from "dev/preview/Preview"

export const ShareControls = observer(function ShareControls({
  preview,
}: {
  preview: Preview
}): ReactElement | null {
  const { phone, lastShare, lastShareUrl } = preview
  if (lastShare === null || lastShareUrl === null) return null
  return (
    <>
      <h3>Last share</h3>
      <div className="card">
        <p className="shared-message" data-testid="last-share">
          {lastShare}
        </p>
        <div className="actions">
          <button onClick={() => phone.simulated.incomingUrls.openUrl(lastShareUrl)}>
            Open link on this phone
          </button>
          <button onClick={() => void navigator.clipboard.writeText(lastShare)}>
            Copy message
          </button>
        </div>
      </div>
    </>
  )
})
