import { appendOlderPage, findReadUntil, insertEvents, mergeNewestPage } from '../messageHistory';

/** The message with id 3 is sent on 3 January. */
function buildPage(ids, nextCursor = null) {
  return { items: ids.map((id) => ({ id, createdAt: `2027-01-0${id}` })), nextCursor };
}

describe('mergeNewestPage', () => {
  it('keeps the older messages and their cursor', () => {
    const history = mergeNewestPage(buildPage([5, 4, 3, 2], '2'), buildPage([6, 5], '5'));

    expect(history).toEqual(buildPage([6, 5, 4, 3, 2], '2'));
  });

  it('drops the older messages when more than a page has arrived', () => {
    const history = mergeNewestPage(buildPage([2, 1]), buildPage([6, 5], '5'));

    expect(history).toEqual(buildPage([6, 5], '5'));
  });
});

describe('appendOlderPage', () => {
  it('ignores the page of a replaced history', () => {
    const history = appendOlderPage(buildPage([6, 5], '5'), { page: buildPage([1]), cursor: '2' });

    expect(history).toEqual(buildPage([6, 5], '5'));
  });
});

describe('insertEvents', () => {
  it.each([
    ['between messages', buildPage([3, 1]), [3, 'event', 1]],
    ['before the first message', buildPage([4, 3]), [4, 3, 'event']],
    ['nowhere until its page is loaded', buildPage([5, 4], '4'), [5, 4]],
  ])('inserts an event %s', (_description, history, expectedIds) => {
    const entries = insertEvents(history, [{ id: 'event', createdAt: '2027-01-02' }]);

    expect(entries.map((entry) => entry.id)).toEqual(expectedIds);
  });
});

describe('findReadUntil', () => {
  it("ignores the read state of the landlord's own messages", () => {
    const items = [
      { senderRole: 'landlord', createdAt: '2027-01-03', readAt: '2027-01-03' },
      { senderRole: 'tenant', createdAt: '2027-01-02', readAt: null },
      { senderRole: 'tenant', createdAt: '2027-01-01', readAt: '2027-01-01' },
    ];

    expect(findReadUntil({ items })).toBe('2027-01-01');
  });
});
