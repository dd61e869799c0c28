/**
 * Keeps an exception in `listener` from unwinding through the transport, where it would skip other
 * listeners and the rest of a packet. It is rethrown in its own task for the global error handler.
 */
export function isolateListener<Value>(listener: (value: Value) => void): (value: Value) => void {
  return (value) => {
    try {
      listener(value)
    } catch (error) {
      setTimeout(() => {
        throw error
      }, 0)
    }
  }
}
