// A history is `{ items, nextCursor }`: consecutive messages, newest first.

/** Keeps the older messages that `page` overlaps. Without an overlap, some could be missing. */
export function mergeNewestPage(history, page) {
  const oldestPageId = page.items.at(-1)?.id;
  const overlapIndex = history.items.findIndex((message) => message.id === oldestPageId);
  if (overlapIndex === -1 || !page.nextCursor) return page;

  return {
    items: page.items.concat(history.items.slice(overlapIndex + 1)),
    nextCursor: history.nextCursor,
  };
}

/** Ignores a page whose `cursor` belongs to a history that has since been replaced. */
export function appendOlderPage(history, { page, cursor }) {
  if (cursor !== history.nextCursor) return history;
  return { items: history.items.concat(page.items), nextCursor: page.nextCursor };
}

/** Returns the messages with each `{ id, label, createdAt }` of `events` inserted at its time. */
export function insertEvents(history, events) {
  const entries = [...history.items];
  for (const event of events) {
    const index = entries.findIndex((entry) => entry.createdAt <= event.createdAt);
    const eventEntry = { ...event, isEvent: true };
    if (index !== -1) entries.splice(index, 0, eventEntry);
    else if (!history.nextCursor) entries.push(eventEntry);
  }
  return entries;
}

/**
 * Returns the `createdAt` up to which the landlord has read, or null. Older pages are not fetched
 * again, so their read state follows from that of a later message.
 */
export function findReadUntil(history) {
  const lastReadMessage = history.items.find(
    (message) => message.senderRole !== 'landlord' && message.readAt,
  );
  return lastReadMessage?.createdAt ?? null;
}
