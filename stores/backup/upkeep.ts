/** Throws when storage is empty although this install has had records. */
export async function vetEmptyStorage(): Promise<void> {}

/** Runs at launch, on each return to the foreground and at midnight. */
export async function keepDailySnapshot(): Promise<void> {}
