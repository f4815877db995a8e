/** Lets the screen paint and take touches between the steps of a long job. */
export function yieldToUi(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
