import { readFile } from 'node:fs/promises';
import { parse, subDays, subMinutes } from 'date-fns';
import { pick, sortBy } from 'es-toolkit';
import { renderImage } from './renderImage.js';

const READ_DELAY_MINUTES = 5;

/**
 * Each entry is one thread: an incident's when its first step has `report`, else a direct one.
 * Any other step sets `status`, gives a `rating` or sends a message, which is then read unless it
 * has `isUnread`.
 */
const CONVERSATIONS_URL = new URL('./conversations.json', import.meta.url);

function getStepTime({ minutesAgo, daysAgo, time }) {
  if (minutesAgo) return subMinutes(new Date(), minutesAgo);
  return parse(time, 'HH:mm', subDays(new Date(), daysAgo));
}

function getMessagesPath(thread, participantName) {
  const isLandlord = participantName === 'landlord';
  if (thread.incidentId) {
    return `${isLandlord ? '/admin' : ''}/incidents/${thread.incidentId}/messages`;
  }
  return isLandlord ? `/admin/users/${thread.userId}/messages` : '/messages';
}

async function uploadStepImages(client, { image }) {
  if (!image) return [];
  const { fileKey } = await client.upload('/files', await renderImage(image));
  return [fileKey];
}

async function reportIncident(thread, step) {
  const client = thread.clients[step.sender];
  const photoKeys = await uploadStepImages(client, step);
  const incident = await client.post('/incidents', { ...step.report, photoKeys });
  thread.incidentId = incident.id;
}

function setIncidentStatus(thread, { status }) {
  return thread.clients.landlord.patch(`/admin/incidents/${thread.incidentId}`, { status });
}

function rateRepair(thread, { sender, rating }) {
  return thread.clients[sender].post(`/incidents/${thread.incidentId}/rating`, rating);
}

async function sendMessage(thread, step) {
  const senderClient = thread.clients[step.sender];
  const message = await senderClient.post(getMessagesPath(thread, step.sender), {
    text: step.text,
    attachmentKeys: await uploadStepImages(senderClient, step),
  });
  thread.lastMessageId = message.id;
}

async function markThreadRead(thread) {
  for (const [participantName, client] of Object.entries(thread.clients)) {
    await client.post(`${getMessagesPath(thread, participantName)}/read`, {
      lastMessageId: thread.lastMessageId,
    });
  }
}

function listTimedSteps(conversation, { admins, users }) {
  const thread = {
    clients: { ...pick(users, conversation.users), landlord: admins[conversation.landlord] },
    userId: users[conversation.users[0]].userId,
  };
  return conversation.steps.map((step) => ({ thread, step, time: getStepTime(step) }));
}

export async function seedConversations({ clock, admins, users }) {
  const conversations = JSON.parse(await readFile(CONVERSATIONS_URL, 'utf8'));
  const timedSteps = conversations.flatMap((conversation) =>
    listTimedSteps(conversation, { admins, users }),
  );

  // Lists follow insertion order, so the threads' steps are interleaved chronologically.
  for (const { thread, step, time } of sortBy(timedSteps, ['time'])) {
    clock.setTime(time);
    if (step.report) await reportIncident(thread, step);
    else if (step.status) await setIncidentStatus(thread, step);
    else if (step.rating) await rateRepair(thread, step);
    else await sendMessage(thread, step);

    clock.advanceTime({ minutes: READ_DELAY_MINUTES });
    if (!step.isUnread) await markThreadRead(thread);
  }
}
