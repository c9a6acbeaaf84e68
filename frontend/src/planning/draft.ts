import {
  manifestGroup,
  phrase,
  type Phrase,
  type PickupRequest,
  type Profile,
  type RouteSheet,
  type SheetStop,
} from '@waste/core';

/** A stop in the making. Its `id` is its request's. */
export type PlanStop = Pick<
  PickupRequest,
  | 'id'
  | 'generatorId'
  | 'generatorName'
  | 'siteId'
  | 'siteName'
  | 'wasteName'
  | 'hazardous'
  | 'address'
  | 'lat'
  | 'lng'
  | 'estQty'
  | 'unit'
  | 'densityKgPerM3'
  | 'wasteCode'
  | 'windowStart'
  | 'windowEnd'
  | 'notes'
>;

export interface Assignment {
  date: string;
  driverId: string;
  vehicleId: string;
  facilityId: string;
}

export type FieldValues = Record<string, string>;

/** All that a planner decides. */
export interface Draft {
  assignment: Assignment;
  /** Only those that can still be moved. */
  stops: PlanStop[];
  /** By manifest group, since stops that share a manifest share its fields. */
  manifestFields: Record<string, FieldValues>;
}

export const toPlanStop = (stop: SheetStop): PlanStop => ({
  ...stop,
  id: stop.requestId,
  densityKgPerM3: stop.wasteType.densityKgPerM3,
});

export function draftOf(route: RouteSheet, rules: Profile): Draft {
  const { date, driverId, vehicleId, facilityId } = route;
  const pending = route.stops.filter(({ status }) => status === 'pending');
  return {
    assignment: { date, driverId, vehicleId, facilityId },
    stops: pending.map(toPlanStop),
    manifestFields: Object.fromEntries(pending.map((stop) => [manifestGroup(rules, stop), stop.manifestFields])),
  };
}

const idsOf = (stops: { id: string }[]) => new Set(stops.map(({ id }) => id));
const among = (stops: { id: string }[], wanted = true) => {
  const ids = idsOf(stops);
  return ({ id }: { id: string }) => ids.has(id) === wanted;
};

/** Whether the stops that both have are in a different order. */
function isReordered(a: { id: string }[], b: { id: string }[]): boolean {
  const shared = b.filter(among(a));
  return a.filter(among(b)).some(({ id }, i) => id !== shared[i]?.id);
}

const sameValues = (a: FieldValues = {}, b: FieldValues = {}) =>
  Object.keys({ ...a, ...b }).every((key) => (a[key] ?? '') === (b[key] ?? ''));

export function isSameDraft(a: Draft, b: Draft): boolean {
  return (
    sameValues({ ...a.assignment }, { ...b.assignment }) &&
    a.stops.length === b.stops.length &&
    a.stops.every(({ id }, i) => id === b.stops[i]?.id) &&
    Object.keys({ ...a.manifestFields, ...b.manifestFields }).every((group) =>
      sameValues(a.manifestFields[group], b.manifestFields[group]),
    )
  );
}

/** What another planner did between two readings of a route. The driver's progress is not a change of plan. */
export function routeChanges(before: RouteSheet, after: RouteSheet): Phrase[] {
  const [was, now] = [before.stops.map(toPlanStop), after.stops.map(toPlanStop)];
  const named = ({ siteName, wasteName }: PlanStop) => ({ site: siteName, waste: wasteName });
  const fieldsBefore = new Map(before.stops.map((stop) => [stop.requestId, stop.manifestFields]));
  const changes = [
    before.date !== after.date &&
      phrase('The date changed from {{from}} to {{to}}', { from: before.date, to: after.date }),
    before.driverId !== after.driverId &&
      phrase('The driver changed from {{from}} to {{to}}', { from: before.driverName, to: after.driverName }),
    before.vehicleId !== after.vehicleId &&
      phrase('The vehicle changed from {{from}} to {{to}}', { from: before.plate, to: after.plate }),
    before.facilityId !== after.facilityId &&
      phrase('The facility changed from {{from}} to {{to}}', { from: before.facilityName, to: after.facilityName }),
    ...now.filter(among(was, false)).map((stop) => phrase('{{site}} ({{waste}}) was added', named(stop))),
    ...was.filter(among(now, false)).map((stop) => phrase('{{site}} ({{waste}}) was removed', named(stop))),
    isReordered(was, now) && phrase('The stops were put in another order'),
    ...after.stops
      .filter((stop) => !sameValues(fieldsBefore.get(stop.requestId) ?? stop.manifestFields, stop.manifestFields))
      .map((stop) => phrase('The manifest details of {{site}} changed', { site: stop.siteName })),
  ];
  return changes.filter((change) => change !== false);
}

function mergeValues<Values extends object>(base: Partial<Values>, mine: Values, theirs: Values): Values {
  const typed = Object.entries(mine).filter(([key, value]) => value !== (base[key as keyof Values] ?? ''));
  return { ...mine, ...theirs, ...Object.fromEntries(typed) };
}

/** Their changes with mine on top. Where both changed one thing, mine stays, so nothing typed is lost. */
export function mergeDrafts(base: Draft, mine: Draft, theirs: Draft): Draft {
  const asPicked = [...base.stops, ...mine.stops.filter(among(base.stops, false))];
  const [leading, other] = isReordered(asPicked, mine.stops) ? [mine, theirs] : [theirs, mine];
  const removed = [mine, theirs].flatMap(({ stops }) => base.stops.filter(among(stops, false)));
  const groups = Object.keys({ ...mine.manifestFields, ...theirs.manifestFields });
  const fieldsOf = (draft: Draft, group: string) => draft.manifestFields[group] ?? {};
  return {
    assignment: mergeValues(base.assignment, mine.assignment, theirs.assignment),
    stops: [...leading.stops, ...other.stops.filter(among(leading.stops, false))].filter(among(removed, false)),
    manifestFields: Object.fromEntries(
      groups.map((group) => [
        group,
        mergeValues(fieldsOf(base, group), fieldsOf(mine, group), fieldsOf(theirs, group)),
      ]),
    ),
  };
}

/** Adds those that are not there yet; or, if all are, takes them out. */
export function toggleStops<Stop extends { id: string }>(stops: Stop[], toggled: Stop[]): Stop[] {
  const missing = toggled.filter(among(stops, false));
  return missing.length > 0 ? [...stops, ...missing] : stops.filter(among(toggled, false));
}
