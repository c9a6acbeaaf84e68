import { readFileSync } from 'node:fs';
import { endpoints } from '@waste/core';
import { expect, test } from 'vitest';
import { androidStorage, createPhone } from './support/phone';

// What a phone held under format 1. It is never regenerated: a phone may be updated with such work still unsent.
const stored = JSON.parse(readFileSync(new URL('fixtures/outbox-format-1.json', import.meta.url), 'utf8'));

test('storage written under format 1 opens with its items, its draft and its route', async () => {
  const phone = createPhone(stored.serverUrl, androidStorage(new Map(Object.entries(stored.storage))));
  phone.online = false;
  await phone.signIn(stored.userId, {});

  expect(phone.app.store.unreadableItems).toBe(0);
  expect(phone.unsent().map(({ kind, state }) => `${kind} ${state}`)).toEqual([
    'collectStop parked',
    'addPhoto waiting',
    'startRoute waiting',
    'collectStop waiting',
    'addPhoto waiting',
    'skipStop waiting',
    'sign waiting',
    'departRoute waiting',
  ]);
  for (const { kind, payload } of phone.unsent())
    expect(endpoints[kind]['body'].safeParse(payload).error).toBeUndefined();
  expect(phone.routes().map(({ stops }) => stops.map((stop) => [stop.batchStatus, stop.delivery]))).toEqual([
    [
      ['collected', 'attention'],
      ['scheduled', 'sent'],
    ],
    [
      ['in_transit', 'waiting'],
      ['requested', 'waiting'],
    ],
  ]);
  expect(phone.app.store.drafts.rows()).toMatchObject([{ lines: [{ qty: '12,5', photos: [{}] }] }]);
});
