import type { Page, UsageRecord } from '@waste/core';
import type { Db } from '../db/tables';
import { fetchPage, type PageQuery } from './paging';

/** A record that is sent twice is stored once. */
export async function insertUsage(db: Db, userId: string, records: UsageRecord[]): Promise<void> {
  if (records.length === 0) return;
  await db
    .insertInto('usage')
    .values(records.map((record) => ({ ...record, userId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

const usageOf = (db: Db, userId: string) =>
  db
    .selectFrom('usage')
    .select(['id', 'kind', 'name', 'at', 'installId', 'appVersion', 'platform'])
    .where('userId', '=', userId);

export function findUsage(db: Db, userId: string, page: PageQuery): Promise<Page<UsageRecord>> {
  return fetchPage(usageOf(db, userId), 'id', page);
}

/** What a user entered or what was recorded of them, and nothing that another person entered. */
export async function findPersonalData(db: Db, orgId: string, userId: string) {
  const events = db.selectFrom('events').where('events.orgId', '=', orgId).where('actorId', '=', userId);
  return {
    sessions: await db.selectFrom('sessions').select(['createdAt', 'expiresAt']).where('userId', '=', userId).execute(),
    usage: await usageOf(db, userId).orderBy('id').execute(),
    requests: await db
      .selectFrom('requests')
      .select(['id', 'siteId', 'wasteTypeId', 'estQty', 'unit', 'windowStart', 'windowEnd', 'notes', 'createdAt'])
      .where('orgId', '=', orgId)
      .where('createdBy', '=', userId)
      .orderBy('id')
      .execute(),
    events: await events
      .select(['id', 'batchId', 'type', 'at', 'lat', 'lng', 'accuracyM', 'locationReason', 'note'])
      .orderBy('position')
      .execute(),
    departures: await db
      .selectFrom('departures')
      .select(['routeId', 'at', 'lat', 'lng'])
      .where('orgId', '=', orgId)
      .where('driverId', '=', userId)
      .orderBy('id')
      .execute(),
    photos: await events
      .innerJoin('photos', (join) =>
        join.onRef('photos.batchId', '=', 'events.batchId').onRef('photos.eventId', '=', 'events.id'),
      )
      .select(['photos.id', 'eventId', 'takenAt'])
      .orderBy('photos.id')
      .execute(),
    signatures: await db
      .selectFrom('signatures')
      .select(['id', 'role', 'signerName', 'signedAt', 'declaration', 'svgPath'])
      .where('orgId', '=', orgId)
      .where('actorId', '=', userId)
      .orderBy('id')
      .execute(),
    corrections: await db
      .selectFrom('corrections')
      .select(['manifestId', 'field', 'oldValue', 'newValue', 'reason', 'createdAt'])
      .where('orgId', '=', orgId)
      .where('authorId', '=', userId)
      .orderBy('id')
      .execute(),
  };
}
