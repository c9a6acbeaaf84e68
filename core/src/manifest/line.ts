import type { ManifestLine } from '../contracts/manifests';
import type { BatchState } from '../lifecycle/batchState';
import { subtract, variance } from '../quantity/measure';
import { isLegalDiscrepancy, type Profile } from '../regulations';

type Weights = Pick<
  ManifestLine,
  'qtyCollected' | 'unit' | 'qtyReceived' | 'unitReceived' | 'densityKgPerM3' | 'fields'
>;
type Comparison = Pick<ManifestLine, 'comparable' | 'varianceFlag' | 'variancePercent' | 'discrepancyFlag'>;

/** How what was received of a line differs from what was collected. */
export function compareWeights(rules: Profile, line: Weights): Comparison {
  const { qtyCollected, unit, qtyReceived, unitReceived, densityKgPerM3, fields } = line;
  if (!qtyReceived || !unitReceived)
    return { comparable: true, varianceFlag: false, variancePercent: null, discrepancyFlag: false };
  const sent = { qty: qtyCollected, unit, densityKgPerM3, containerCount: fields.containerCount };
  const arrived = {
    qty: qtyReceived,
    unit: unitReceived,
    densityKgPerM3,
    containerCount: fields.containerCountReceived,
  };
  const { comparable, flagged, percent } = variance(sent, arrived);
  return {
    comparable,
    varianceFlag: flagged,
    variancePercent: percent,
    discrepancyFlag: isLegalDiscrepancy(rules, sent, arrived),
  };
}

/** A collected batch as a line of its manifest. Corrections are shown beside a manifest, never in it. */
export function toManifestLine(
  rules: Profile,
  { batchId, site, wasteType }: Pick<ManifestLine, 'batchId' | 'site' | 'wasteType'>,
  state: BatchState,
): ManifestLine {
  const { status, collection, receipt, rejection, treatment } = state;
  if (!collection) throw new Error(`Batch ${batchId} is on a manifest, but was not collected`);
  const line = {
    batchId,
    status,
    site,
    wasteType,
    qtyCollected: collection.qty,
    unit: collection.unit,
    densityKgPerM3: collection.densityKgPerM3,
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
  };
  return Object.assign(line, compareWeights(rules, line));
}
