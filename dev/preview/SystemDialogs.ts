import { action, makeObservable, observableRef } from "mobx"

interface DialogRequest<Result> {
  title: string
  text: string
  /** The result of each button, by its label. */
  choices: Record<string, Result>
  /** The result if another dialog replaces this one, or the app restarts. */
  cancelResult: Result
}

interface OpenDialog {
  title: string
  text: string
  labels: string[]
  answer: (label: string | null) => void
}

/** The dialog that a phone's operating system shows above the app. */
export class SystemDialogs {
  current: OpenDialog | null = null

  constructor() {
    makeObservable(this, { current: observableRef, show: action })
  }

  show<Result>({ title, text, choices, cancelResult }: DialogRequest<Result>): Promise<Result> {
    this.cancel()
    return new Promise((resolve) => {
      const answer = action((label: string | null) => {
        this.current = null
        resolve(label === null ? cancelResult : (choices[label] ?? cancelResult))
      })
      this.current = { title, text, labels: Object.keys(choices), answer }
    })
  }

  cancel(): void {
    this.current?.answer(null)
  }
}
