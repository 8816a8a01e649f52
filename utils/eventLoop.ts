/** Resolves in a later task, so that input and rendering run between the steps of a long computation. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}
