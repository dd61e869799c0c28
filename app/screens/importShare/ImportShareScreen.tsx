import { observer } from "mobx-react-lite"
import { type ReactElement, useLayoutEffect, useState } from "react"

import { useAppStores } from "app/models/AppContext"
import { ImportFlow } from "app/models/sharing/ImportFlow"

import { ImportReview } from "./ImportReview"
import { PasteForm } from "./PasteForm"
import { RefusedLink } from "./RefusedLink"

export const ImportShareScreen = observer(function ImportShareScreen(): ReactElement {
  const stores = useAppStores()
  const [flow] = useState(() => new ImportFlow(stores))
  // A layout effect takes a waiting link before the paste form is painted.
  useLayoutEffect(() => flow.start(), [flow])

  const { step } = flow
  switch (step.type) {
    case "paste":
      return <PasteForm flow={flow} error={step.error} />
    case "link_refused":
      return <RefusedLink error={step.error} onPaste={() => flow.setText(flow.text)} />
    case "review":
      return <ImportReview key={step.draft.id} draft={step.draft} />
  }
})
