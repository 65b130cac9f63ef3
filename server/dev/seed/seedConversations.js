export async function seedConversations() {}
