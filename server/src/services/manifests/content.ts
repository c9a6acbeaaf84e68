import {
  findProfile,
  isFinal,
  rulesFor,
  toManifestLine,
  withAdditions,
  type ManifestContent,
  type Organization,
} from '@waste/core';
import type { Db } from '../../db/tables';
import { fromJson } from '../../db/tables/columns';
import type { BatchRow, LineRow, ManifestRow, SealRow } from '../../db/tables/records';
import { findRow, findRows } from '../../models/rows';
import { stateOf } from '../batches/settle';
import { loadHistory } from '../history';
import { byId, distinct, entry } from '../lists';
import { findAdditions } from './additions';

export interface LoadedManifest {
  row: ManifestRow;
  lines: LineRow[];
  /** Its `signatures` are filled in only when it is sealed. */
  content: ManifestContent;
}

type Heading = Omit<ManifestContent, 'lines'> & {
  lines: Pick<ManifestContent['lines'][number], 'batchId' | 'site' | 'wasteType'>[];
};

async function readSeal(db: Db, manifestId: string, stage: SealRow['stage']): Promise<ManifestContent> {
  const seal = await findRow(db, 'seals', { manifestId, stage });
  if (!seal) throw new Error(`Manifest ${manifestId} has no ${stage} seal`);
  return fromJson(seal.content);
}

/** A draft shows Setup as its signers were shown it. What is required of it follows today's settings. */
async function draftHeading(db: Db, current: Organization, row: ManifestRow, batches: BatchRow[]): Promise<Heading> {
  const history = await loadHistory(db, row.orgId, [row, ...batches]);
  const { requiredFields, customFields, deadlineDays, manifestPrefix, timeZone } = current;
  const organization = {
    ...history.record<Organization>(row.orgId, row.asOf),
    requiredFields,
    customFields,
    deadlineDays,
    manifestPrefix,
    timeZone,
  };
  return {
    id: row.id,
    number: null,
    issuedAt: null,
    closedAt: null,
    voided: null,
    additions: [],
    signatures: [],
    profileVersion: findProfile(organization.regulatoryProfile).version,
    organization,
    generator: history.record(row.generatorId, row.asOf),
    vehicle: history.record(row.vehicleId, row.asOf),
    facility: history.record(row.facilityId, row.asOf),
    driverName: row.driverName,
    fields: fromJson(row.fields),
    lines: batches.map((batch) => {
      // A replacement is signed afresh, for Setup as it stands after the mistake was mended.
      const asOf = row.replacesId ? row.asOf : stateOf(batch).carriage?.asOf;
      return {
        batchId: batch.id,
        site: history.record(batch.siteId, asOf),
        wasteType: history.record(batch.wasteTypeId, asOf),
      };
    }),
  };
}

/** A closed or void manifest is its seal. An open one is its heading, frozen from issue on, with its batches as they stand. */
export async function loadManifest(db: Db, organization: Organization, row: ManifestRow): Promise<LoadedManifest> {
  const lines = await findRows(db, 'lines', { manifestId: row.id }, 'id');
  if (isFinal(row.status))
    return { row, lines, content: await readSeal(db, row.id, row.status === 'closed' ? 'closed' : 'void') };

  const batchIds = distinct(lines.map((line) => line.batchId));
  const batches = byId(await findRows(db, 'batches', { id: batchIds }));
  const heading = row.number
    ? await readSeal(db, row.id, 'issued')
    : await draftHeading(
        db,
        organization,
        row,
        batchIds.map((id) => entry(batches, id)),
      );
  const rules = rulesFor(heading.organization, heading.profileVersion);
  const content = {
    ...heading,
    lines: heading.lines.map((line) => toManifestLine(rules, line, stateOf(entry(batches, line.batchId)))),
  };
  return { row, lines, content: withAdditions(content, await findAdditions(db, row)) };
}
