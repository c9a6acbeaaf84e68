import type { MissingField } from '../contracts/common';
import { STAGES, type FieldOwner, type Stage } from '../vocabulary';
import type { FieldRule, Profile } from './profile';

/** A record that carries manifest fields, as its own properties or under `fields`. */
export interface FieldHolder {
  fields?: Record<string, string>;
}

/** One record to check, with the name that a person knows it by. */
export interface Subject {
  owner: FieldOwner;
  id: string;
  name: string;
  record: FieldHolder;
}

export function fieldValue(record: FieldHolder, key: string): string {
  const value: unknown = Object.hasOwn(record, key) ? Reflect.get(record, key) : record.fields?.[key];
  return typeof value === 'string' ? value.trim() : '';
}

export function fieldsOf(rules: Profile, owner: FieldOwner): FieldRule[] {
  return rules.fields
    .filter((field) => field.owner === owner)
    .map((field) => (field.key === 'containerType' ? { ...field, options: rules.containerTypes } : field));
}

export interface Occasion {
  stage: Stage;
  hazardous: boolean;
  /** The day of the movement, against which a permit's expiry is read. */
  date: string;
}

export function isRequired(field: FieldRule, { stage, hazardous }: Omit<Occasion, 'date'>): boolean {
  if (!field.requiredFrom || STAGES.indexOf(field.requiredFrom) > STAGES.indexOf(stage)) return false;
  return !field.onlyFor || (field.onlyFor === 'hazardous') === hazardous;
}

function isFilled(field: FieldRule, record: FieldHolder, date: string): boolean {
  const expiry = field.key === 'permitNo' ? fieldValue(record, 'permitExpiry') : '';
  return fieldValue(record, field.key) !== '' && (expiry === '' || expiry >= date);
}

/** The required fields that these records lack on this occasion. */
export function missingFields(rules: Profile, subjects: Subject[], occasion: Occasion): MissingField[] {
  return subjects.flatMap(({ owner, id, name, record }) =>
    rules.fields
      .filter(
        (field) => field.owner === owner && isRequired(field, occasion) && !isFilled(field, record, occasion.date),
      )
      .map((field) => ({
        owner,
        ownerId: id,
        ownerName: name,
        field: field.key,
        label: field.label,
        stage: field.requiredFrom ?? occasion.stage,
      })),
  );
}

export function withoutRepeats(missing: MissingField[]): MissingField[] {
  return [...new Map(missing.map((item) => [`${item.ownerId}/${item.owner}/${item.field}`, item])).values()];
}

function formatError(field: FieldRule, value: string): string | null {
  if (field.input === 'number' && !/^\d{1,4}$/.test(value)) return 'Enter a whole number up to 9,999';
  if (field.input === 'choice' && !field.options?.some((option) => option.value === value))
    return 'Choose one of the options';
  return null;
}

/** The filled fields of a record that are wrongly formed, by key. An empty field is never an error here. */
export function fieldErrors(rules: Profile, owner: FieldOwner, record: FieldHolder): Record<string, string> {
  const errors: Record<string, string> = {};
  for (const field of fieldsOf(rules, owner)) {
    const value = fieldValue(record, field.key);
    const error = value === '' ? null : formatError(field, value);
    if (error) errors[field.key] = error;
  }
  return errors;
}
