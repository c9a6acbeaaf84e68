import type { ManifestFilters, Page } from '@waste/core';
import { sql } from 'kysely';
import type { Caller } from '../context';
import type { Db } from '../db/tables';
import type { ManifestRow } from '../db/tables/records';
import { matching, toPage, type PageQuery } from './paging';
import { findRows } from './rows';
import { findInScope, scopeOf } from './scope';

export function findManifest(db: Db, caller: Caller, id: string): Promise<ManifestRow | undefined> {
  return findInScope(db, 'manifests', caller, id);
}

const bareCode = (code: string) => code.toUpperCase().replace(/[\s*.]/g, '');

/** `overdueBy` is the last day of issue that is overdue today. Without it, nothing is. */
export type ManifestQuery = ManifestFilters & PageQuery & { overdueBy?: string | undefined };

/** Newest first, by date and then by id. */
export async function pageOfManifests(db: Db, caller: Caller, search: ManifestQuery): Promise<Page<ManifestRow>> {
  const {
    limit,
    cursor,
    status,
    generatorId,
    facilityId,
    vehicleId,
    routeId,
    number,
    from,
    to,
    siteId,
    wasteTypeId,
    code,
    attention,
  } = search;
  let query = matching(db.selectFrom('manifests').selectAll(), 'manifests', scopeOf(caller));
  query = matching(query, 'manifests', { status, generatorId, facilityId, vehicleId, routeId });
  if (from) query = query.where('date', '>=', from);
  if (to) query = query.where('date', '<=', to);
  if (cursor)
    query = query.where((row) =>
      row(row.refTuple('date', 'id'), '<', row.tuple(cursor.slice(0, 10), cursor.slice(11))),
    );

  if (number) {
    const own = db.selectFrom('manifests').select('id').where('orgId', '=', caller.orgId);
    const ours = /^\d{1,9}$/.test(number)
      ? own.where('sequence', '=', Number(number))
      : own.where('number', '=', number.toUpperCase());
    query = query.where('id', 'in', ours.unionAll(own.where('officialNumber', 'in', [number, number.toUpperCase()])));
  }
  if (siteId) query = query.where('id', 'in', db.selectFrom('lines').select('manifestId').where('siteId', '=', siteId));

  const holding = (ids: string[]) =>
    query.where((manifest) =>
      manifest.exists(
        manifest
          .selectFrom('lines')
          .select('lines.id')
          .whereRef('manifestId', '=', 'manifests.id')
          .where('wasteTypeId', 'in', ids),
      ),
    );
  if (wasteTypeId) query = holding([wasteTypeId]);
  if (code) {
    const types = (await findRows(db, 'wasteTypes', { orgId: caller.orgId })).filter(
      (type) => bareCode(type.code) === bareCode(code),
    );
    if (types.length === 0) return { items: [], nextCursor: null };
    query = holding(types.map((type) => type.id));
  }

  if (attention === 'overdue')
    query = query.where('status', 'in', ['issued', 'in_transit']).where('date', '<=', search.overdueBy ?? '');
  if (attention === 'missing') query = matching(query, 'manifests', { incomplete: true });
  if (attention === 'variance') query = matching(query, 'manifests', { varianceFlag: true });
  if (attention === 'correction') query = query.where('pendingCorrections', '>', sql.lit(0));

  const rows = await query
    .orderBy('date', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => `${row.date}_${row.id}`);
}

/** Open manifests that an edit in Setup can complete or change: those lacking a field, and replacement drafts. */
export async function findManifestIdsAwaitingSetup(db: Db, orgId: string): Promise<string[]> {
  const own = db.selectFrom('manifests').select('id').where('orgId', '=', orgId);
  const replacements = own.where('status', '=', 'draft').where('replacesId', 'is not', null);
  return (await matching(own, 'manifests', { incomplete: true }).union(replacements).execute()).map((row) => row.id);
}
