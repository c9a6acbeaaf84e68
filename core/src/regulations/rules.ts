import { compareQuantities, variance, type Amount } from '../quantity/measure';
import { localDate, plusDays } from '../time/localDate';
import type { ProfileId } from '../vocabulary';
import type { RegulatorySettings } from '../contracts/organization';
import type { Deadline, DocumentKind, Profile } from './profile';
import { generic } from './profiles/generic';

const PROFILES: Profile[] = [generic];

/** The newest version, or the one that a manifest was issued under. */
export function findProfile(id: ProfileId, version?: number): Profile {
  const profile = PROFILES.findLast((p) => p.id === id && (version === undefined || p.version === version));
  if (!profile) throw new Error(`Unknown regulation profile ${id} ${version ?? ''}`);
  return profile;
}

/** A profile with an organisation's own fields, requirements and deadlines worked in. */
export function rulesFor(settings: RegulatorySettings, profileVersion?: number): Profile {
  const profile = findProfile(settings.regulatoryProfile, profileVersion);
  return {
    ...profile,
    fields: [...profile.fields, ...settings.customFields].map((field) => {
      const own = settings.requiredFields.find(({ owner, key }) => owner === field.owner && key === field.key);
      return own ? { ...field, requiredFrom: own.from, onlyFor: undefined } : field;
    }),
    deadlines: profile.deadlines.map((d) => ({ ...d, days: settings.deadlineDays[d.key] ?? d.days })),
  };
}

/** Stops of one route with the same key share a manifest. */
export function manifestGroup(
  rules: Profile,
  stop: { generatorId: string; siteId: string; hazardous: boolean },
): string {
  const owner = rules.splitBy.includes('site') ? stop.siteId : stop.generatorId;
  return rules.splitBy.includes('hazard') && stop.hazardous ? `${owner}/hazardous` : owner;
}

export function documentKind(rules: Profile, hazardous: boolean): DocumentKind {
  return hazardous ? rules.documents.hazardous : rules.documents.nonHazardous;
}

/** Six characters from the start of the producer's name, a slash, and five of the hauler's sequence. */
export function consignmentCode(legalName: string, sequence: number): string {
  const name = legalName
    .normalize('NFD')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
  return `${name.slice(0, 6).padEnd(6, 'Q')}/${sequence.toString(36).toUpperCase().padStart(5, '0')}`;
}

export interface Counted extends Amount {
  containerCount?: string | undefined;
}

export function isLegalDiscrepancy(rules: Profile, collected: Counted, received: Counted): boolean {
  const test = rules.discrepancy;
  if (!test) return false;
  const [before, after] = [collected.containerCount, received.containerCount];
  if (test.pieceCount && before && after && compareQuantities(before, after) !== 0) return true;
  return variance(collected, received, test.weightPercent).flagged;
}

/** The latest deadline that an open manifest has reached. */
export function passedDeadline(rules: Profile, issuedAt: string, now: Date, timeZone: string): Deadline | null {
  const [issued, today] = [localDate(issuedAt, timeZone), localDate(now, timeZone)];
  return rules.deadlines.findLast((deadline) => plusDays(issued, deadline.days) <= today) ?? null;
}
