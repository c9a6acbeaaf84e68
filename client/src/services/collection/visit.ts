import {
  checkGeofence,
  collectInput,
  documentKind,
  fieldErrors,
  fieldsOf,
  isFarAboveEstimate,
  isRequired,
  readQuantity,
  readSignature,
  signatureInput,
  type FieldRule,
  type Fix,
  type Profile,
} from '@waste/core';
import type { Command, CommandOf } from '../outbox/item';
import { signCommand, versionShown } from '../today/commands';
import type { WorkRoute, WorkStop } from '../today/overlay';
import type { Draft, DraftLine } from './draft';
import { toPosition } from './position';

export interface VisitLine {
  stop: WorkStop;
  line: DraftLine;
}

/** A draft with all that decides whether it can be confirmed. */
export interface Visit {
  route: WorkRoute;
  rules: Profile;
  draft: Draft;
  /** Undefined while the first fix is awaited. */
  fix: Fix | null | undefined;
  /** False when the camera is denied or absent. */
  hasCamera: boolean;
}

export const VISIT_STEPS = ['position', 'quantity', 'photos', 'signature'] as const;
export type VisitStep = (typeof VISIT_STEPS)[number];

/** One thing that keeps Confirm disabled. */
export interface Lack {
  step: VisitStep;
  label: string;
  stop?: WorkStop;
}

export function linesOf({ route, draft }: Pick<Visit, 'route' | 'draft'>): VisitLine[] {
  return route.stops.flatMap((stop) => {
    const line = draft.lines.find(({ stopId }) => stopId === stop.id);
    return line?.included && stop.status === 'pending' ? { stop, line } : [];
  });
}

export const driverFields = (rules: Profile): FieldRule[] =>
  fieldsOf(rules, 'line').filter((field) => field.enteredBy === 'driver');

export const isNeeded = (field: FieldRule, { stop, line }: VisitLine): boolean =>
  isRequired(field, { stage: 'issue', hazardous: stop.hazardous }, line);

export function lineFieldErrors(rules: Profile, line: DraftLine): Record<string, string> {
  const issues = collectInput.shape.fields.safeParse(line.fields).error?.issues ?? [];
  const unstorable = Object.fromEntries(issues.map(({ path, message }) => [String(path[0]), message]));
  return { ...fieldErrors(rules, 'line', line), ...unstorable };
}

export const reasonError = ({ locationReason }: Draft): string | undefined =>
  collectInput.shape.locationReason.safeParse(locationReason).error?.issues[0]?.message;

export const nameError = (signerName: string): string | undefined =>
  signatureInput.shape.signerName.safeParse(signerName).error?.issues[0]?.message;

export function quantityOf({ qty }: DraftLine): string | null {
  const reading = readQuantity(qty);
  return reading.kind === 'value' ? reading.value : null;
}

export function isQueried({ stop, line }: VisitLine): boolean {
  const qty = quantityOf(line);
  const { densityKgPerM3 } = stop.wasteType;
  const estimate = { qty: stop.estQty, unit: stop.unit, densityKgPerM3 };
  return qty !== null && !line.qtyChecked && isFarAboveEstimate({ qty, unit: line.unit, densityKgPerM3 }, estimate);
}

/** The stops whose document the driver signs before the generator does. */
export function carrierFirst(visit: Pick<Visit, 'route' | 'draft' | 'rules'>): VisitLine[] {
  return linesOf(visit).filter(({ stop }) => documentKind(visit.rules, stop.hazardous).firstSigner === 'transporter');
}

const needsReason = (stop: WorkStop, fix: Visit['fix']) => checkGeofence(stop, fix ?? null).needsReason;

function lineLacks({ rules, hasCamera }: Visit, entry: VisitLine): Lack[] {
  const { stop, line } = entry;
  const lack = (step: VisitStep, label: string): Lack => ({ step, stop, label });
  const errors = lineFieldErrors(rules, line);
  const unfit = driverFields(rules).filter(
    (field) => errors[field.key] || (isNeeded(field, entry) && !line.fields[field.key]?.trim()),
  );
  return [
    ...(quantityOf(line) === null ? [lack('quantity', 'Quantity')] : []),
    ...(isQueried(entry) ? [lack('quantity', 'A check of the quantity')] : []),
    ...unfit.map((field) => lack('quantity', field.label)),
    ...(line.photos.length === 0 && (hasCamera || stop.hazardous) ? [lack('photos', 'Photo')] : []),
  ];
}

export function lacksOf(visit: Visit): Lack[] {
  const { draft, fix } = visit;
  const lines = linesOf(visit);
  const unless = (met: boolean, step: VisitStep, label: string): Lack[] => (met ? [] : [{ step, label }]);
  const isSigned = (signature: Draft['signature']) => signature !== null && readSignature(signature.svgPath) !== null;
  const explained = draft.locationReason.trim() !== '' && !reasonError(draft);
  const placed = lines.every(({ stop }) => !needsReason(stop, fix));
  return [
    ...unless(placed || explained, 'position', fix === undefined ? 'Your position' : 'Reason'),
    ...lines.flatMap((line) => lineLacks(visit, line)),
    ...unless(carrierFirst(visit).length === 0 || isSigned(draft.driverSignature), 'signature', 'Your signature'),
    ...unless(!nameError(draft.signerName), 'signature', "Signer's name"),
    ...unless(isSigned(draft.signature), 'signature', "Generator's signature"),
  ];
}

/** The outbox items of a visit that lacks nothing: each stop's collection and photos, under one signature. */
export function visitCommands(visit: Visit, driverName: string, at: string): Command[] {
  const { route, draft, fix } = visit;
  const { signature, driverSignature } = draft;
  if (!signature || lacksOf(visit).length > 0) throw new Error('This visit is not ready to confirm');

  const commands = linesOf(visit).flatMap(({ stop, line }): Command[] => {
    const about = { subject: stop.siteName, routeId: route.id, stopId: stop.id };
    const collection: CommandOf<'collectStop'> = {
      ...about,
      kind: 'collectStop',
      payload: {
        id: stop.id,
        clientId: line.clientId,
        at,
        routeVersion: versionShown(route, stop),
        qty: quantityOf(line) ?? '',
        unit: line.unit,
        ...toPosition(fix ?? null),
        locationReason: needsReason(stop, fix) ? draft.locationReason.trim() : null,
        photoCount: line.photos.length,
        fields: Object.fromEntries(Object.entries(line.fields).filter(([, value]) => value.trim() !== '')),
        signature: { signerName: draft.signerName.trim(), ...signature },
      },
    };
    const photos = line.photos.map(({ id, takenAt }): CommandOf<'addPhoto'> => ({
      ...about,
      kind: 'addPhoto',
      payload: { id: line.clientId, clientId: id, takenAt },
    }));
    return [collection, ...photos];
  });

  const signedFirst = carrierFirst(visit).map(({ stop }) => stop);
  if (!driverSignature || signedFirst.length === 0) return commands;
  const { svgPath, signedAt } = driverSignature;
  const details = { clientId: draft.driverSignatureId, at: signedAt, signerName: driverName, svgPath };
  return [...commands, signCommand(route, signedFirst, details)];
}
