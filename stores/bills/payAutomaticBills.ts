export async function payAutomaticBills(): Promise<void> {}
