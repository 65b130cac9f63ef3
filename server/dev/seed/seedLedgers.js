export async function seedLedgers() {}
