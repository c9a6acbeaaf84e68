import type { ManifestLine } from '../contracts/manifests';
import type { BatchState } from '../lifecycle/batchState';
import { subtract, variance } from '../quantity/measure';
import { isLegalDiscrepancy, type Profile } from '../regulations';

/** A collected batch as a line of its manifest. Corrections are shown beside a manifest, never in it. */
export function toManifestLine(
  rules: Profile,
  { batchId, site, wasteType }: Pick<ManifestLine, 'batchId' | 'site' | 'wasteType'>,
  state: BatchState,
): ManifestLine {
  const { status, collection, receipt, rejection, treatment } = state;
  if (!collection) throw new Error(`Batch ${batchId} is on a manifest, but was not collected`);
  const { densityKgPerM3 } = collection;
  const sent = { ...collection, containerCount: collection.fields.containerCount };
  const arrived = receipt && { ...receipt, densityKgPerM3, containerCount: receipt.fields.containerCountReceived };
  const difference = arrived && variance(sent, arrived);
  return {
    batchId,
    status,
    site,
    wasteType,
    qtyCollected: collection.qty,
    unit: collection.unit,
    densityKgPerM3,
    collectedAt: collection.at,
    fields: { ...collection.fields, ...receipt?.fields },
    qtyReceived: receipt?.qty ?? null,
    unitReceived: receipt?.unit ?? null,
    receivedAt: receipt?.at ?? null,
    allocated: receipt?.allocated ?? false,
    qtyAccepted: receipt && subtract(receipt.qty, rejection?.qty ?? '0'),
    qtyRejected: rejection?.qty ?? null,
    rejectReason: rejection?.reason ?? null,
    treatment: treatment?.method ?? null,
    treatmentCode: treatment?.code ?? null,
    treatmentNote: treatment?.note ?? null,
    treatedAt: treatment?.at ?? null,
    comparable: difference?.comparable ?? true,
    varianceFlag: difference?.flagged ?? false,
    variancePercent: difference?.percent ?? null,
    discrepancyFlag: arrived !== null && isLegalDiscrepancy(rules, sent, arrived),
  };
}
