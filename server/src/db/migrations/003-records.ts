import type { Kysely } from 'kysely';
import { createIndex, createTable } from './schema';

const PICKUP = 'generatorId>generators siteId>sites wasteTypeId>wasteTypes';
const ASSIGNMENT = 'driverId>users vehicleId>vehicles facilityId>facilities';

const TABLES = {
  requests: `${PICKUP} batchId estQty unit windowStart windowEnd notes status version:int createdBy>users createdAt`,
  routes: `${ASSIGNMENT} date status version:int planVersion:int startedAt? departedAt? completedAt?`,
  routeVersions: `routeId>routes version:int ${ASSIGNMENT} date asOf:big actorName createdAt`,
  batches: `requestId>requests manifestId? updatedAt ${PICKUP} estQty estUnit status routeId? stopId? driverId? vehicleId?
    facilityId? qtyCollected? unit qtyReceived? qtyRejected? unitReceived? treatment? rejectionOpen:int state`,
  stops: `routeId>routes requestId>requests batchId ${PICKUP} seq:int status skipReason? addedInVersion:int
    removedInVersion?:int lat:real lng:real manifestFields`,
  departures: 'routeId>routes driverId driverName at recordedAt lat?:real lng?:real clientId? flags',
  events: `position batchId>batches generatorId type actorId actorName at recordedAt lat?:real lng?:real accuracyM?:real
    distanceM?:int locationReason? note? clientId? photoCount:int flags details carriage`,
  photos: 'eventId batchId>batches storagePath thumbPath takenAt recordedAt',
  signatures: 'role signerName signedAt recordedAt actorId declaration hash covers svgPath',
  manifests: `number? sequence?:int status date routeId generatorId ${ASSIGNMENT} groupKey extendable:int asOf:big generatorName
    plate facilityName driverName fields officialNumber? hazardous:int lineCount:int varianceFlag:int discrepancyFlag:int
    missingFields incomplete:int additionCount:int pendingCorrections:int contentHash? verifyToken voided replacesId?
    replacedById? pdfPath? issuedAt? closedAt? createdAt`,
  lines: `manifestId>manifests date stopId driverId siteId wasteTypeId batchId? active:int generatorSignatureId?
    transporterSignatureId? receiverSignatureId?`,
  seals: 'manifestId>manifests stage content',
  additions: 'manifestId>manifests addition',
  corrections:
    'manifestId>manifests batchId field oldValue newValue reason authorId authorName createdAt status deciderName? decidedAt?',
  conflicts: 'kind phrase routeId? stopId? batchId? eventId? status resolution createdAt',
  notifications: 'userId kind phrase resource resourceId createdAt readAt?',
};

// A list is paged by its index's last column, within the caller's scope and filter.
const INDEXES: [table: string, columns: string, options?: { unique?: true; where?: string }][] = [
  ['requests', 'orgId id'],
  ['requests', 'orgId status id'],
  ['requests', 'generatorId id'],
  ['requests', 'generatorId wasteTypeId id'],
  ['requests', 'siteId id'],
  ['requests', 'wasteTypeId id'],
  ['routes', 'orgId id'],
  ['routes', 'orgId status id'],
  ['routes', 'orgId date'],
  ['routes', 'driverId id'],
  ['routes', 'vehicleId id'],
  ['routes', 'facilityId id'],
  ['routeVersions', 'routeId version', { unique: true }],
  ['stops', 'orgId id'],
  ['stops', 'orgId status id'],
  ['stops', 'routeId'],
  ['stops', 'requestId'],
  // A request has at most one live stop.
  ['stops', 'requestId', { unique: true, where: `status = 'pending' and "removedInVersion" is null` }],
  ['departures', 'routeId driverId', { unique: true }],
  ['batches', 'orgId id'],
  ['batches', 'orgId status id'],
  ['batches', 'generatorId id'],
  ['batches', 'generatorId wasteTypeId id'],
  ['batches', 'siteId id'],
  ['batches', 'wasteTypeId id'],
  ['batches', 'driverId id'],
  ['batches', 'driverId wasteTypeId id'],
  ['batches', 'facilityId id'],
  ['batches', 'requestId'],
  ['batches', 'routeId'],
  ['batches', 'orgId id', { where: '"rejectionOpen" = 1' }],
  ['events', 'batchId position'],
  ['events', 'orgId position'],
  ['events', 'generatorId position'],
  [
    'events',
    'orgId type position',
    { where: `type not in ('requested', 'scheduled', 'collected', 'in_transit', 'received', 'disposed')` },
  ],
  ['photos', 'batchId'],
  ['manifests', 'orgId date id'],
  ['manifests', 'orgId status date id'],
  ['manifests', 'generatorId date id'],
  ['manifests', 'driverId date id'],
  ['manifests', 'facilityId date id'],
  ['manifests', 'routeId'],
  ['manifests', 'verifyToken', { unique: true }],
  ['manifests', 'orgId number', { unique: true, where: 'number is not null' }],
  ['manifests', 'orgId sequence', { where: 'sequence is not null' }],
  ['manifests', 'orgId officialNumber', { where: '"officialNumber" is not null' }],
  ['manifests', 'orgId date id', { where: 'incomplete = 1' }],
  ['manifests', 'orgId date id', { where: '"varianceFlag" = 1' }],
  ['manifests', 'orgId date id', { where: '"pendingCorrections" > 0' }],
  ['lines', 'manifestId'],
  ['lines', 'siteId date manifestId'],
  ['lines', 'wasteTypeId date manifestId'],
  ['lines', 'stopId driverId', { unique: true, where: 'active = 1' }],
  ['seals', 'manifestId stage', { unique: true }],
  ['additions', 'manifestId'],
  ['corrections', 'manifestId'],
  ['conflicts', 'orgId id'],
  ['conflicts', 'orgId status id'],
  ['notifications', 'userId id'],
  ['notifications', 'userId id', { where: '"readAt" is null' }],
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const [table, columns] of Object.entries(TABLES)) await createTable(db, table, `id orgId ${columns}`);
  await createTable(db, 'counters', 'orgId name value:int', ['orgId', 'name']);
  await createTable(db, 'replies', 'userId clientId digest reply', ['userId', 'clientId']);
  await createTable(db, 'audit', 'orgId seq:big at actorId action targetId detail facts previousHash hash', [
    'orgId',
    'seq',
  ]);
  for (const [table, columns, options] of INDEXES) await createIndex(db, table, columns, options);
}
