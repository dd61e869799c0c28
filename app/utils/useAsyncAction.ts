import { useRef, useState } from "react"

import { findErrorMessage, getErrorMessage } from "app/i18n/getErrorMessage"
import { useAppServices } from "app/models/AppContext"

export interface AsyncAction {
  isPending: boolean
  /** The last run's error, until the next run or `clearError`. */
  error: unknown
  errorMessage: string | undefined
  /** Runs `task`, unless one is already running. */
  run: (task: () => Promise<unknown>) => void
  clearError: () => void
}

/** Tracks a button's asynchronous work. An error without a user message is also reported. */
export function useAsyncAction(): AsyncAction {
  const { crashReporter } = useAppServices()
  const [isPending, setIsPending] = useState(false)
  const [error, setError] = useState<unknown>(null)
  const isRunning = useRef(false)

  async function runTask(task: () => Promise<unknown>): Promise<void> {
    isRunning.current = true
    setIsPending(true)
    setError(null)
    try {
      await task()
    } catch (taskError) {
      if (findErrorMessage(taskError) === null) {
        crashReporter.capture(taskError)
      }
      setError(taskError)
    } finally {
      isRunning.current = false
      setIsPending(false)
    }
  }

  return {
    isPending,
    error,
    errorMessage: error === null ? undefined : getErrorMessage(error),
    run: (task) => {
      if (!isRunning.current) {
        void runTask(task)
      }
    },
    clearError: () => {
      setError(null)
    },
  }
}
