import { listItems } from './client.js';

export async function listActivitiesOfType({ landlord }, type) {
  const activities = await listItems(landlord.api, '/admin/activity');
  return activities.filter((activity) => activity.type === type);
}
