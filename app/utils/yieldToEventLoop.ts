/** Lets touches and rendering run. Awaiting a resolved promise would not. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0))
}
