/** Lets pending input events and renders run, which awaiting a resolved promise does not. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
