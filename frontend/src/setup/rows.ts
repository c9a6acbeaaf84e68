import { localDate, missingFields, type FieldHolder, type FieldOwner, type MissingField } from '@waste/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '../api';
import { useFormat } from '../format';
import { useRules, useSession } from '../session';
import { describeLists, type ListDescription, type SetupItem, type SetupListName, type SetupRow } from './lists';

export function useSetupLists(): Record<SetupListName, ListDescription> {
  const { t } = useTranslation();
  const format = useFormat();
  return useMemo(() => describeLists(t, format), [t, format]);
}

/** The name of a record in any Setup list, or empty until it has come. */
export function useSetupName(record: SetupRow['parent']): string {
  const list = record?.list ?? 'generators';
  const description = useSetupLists()[list];
  const { data } = useRead(`${list}.get`, record ? { id: record.id } : null);
  return data ? description.row(data).title : '';
}

/** Gives the fields that would stop a route from being planned with a record. */
export function useGaps(): (owner: FieldOwner, record: FieldHolder & { hazardous?: boolean }) => MissingField[] {
  const rules = useRules();
  const { timeZone } = useSession().organization;
  return (owner, record) =>
    missingFields(rules, [{ owner, id: '', name: '', record }], {
      stage: 'plan',
      hazardous: record.hazardous ?? false,
      date: localDate(new Date(), timeZone),
    });
}

/** One record as its list shows it. */
export function useSetupRow(description: ListDescription, item: SetupItem) {
  const { t } = useTranslation();
  const { timeZone } = useSession().organization;
  const gapsOf = useGaps();
  const row = description.row(item);
  const parent = useSetupName(row.parent);
  const tags = [...(row.tags ?? [])];
  const [gap] = description.owner && 'fields' in item ? gapsOf(description.owner, item) : [];
  if (item.archived) tags.push({ label: t('Archived'), tone: 'neutral' });
  else if (gap) tags.push({ label: t('Missing: {{field}}', { field: t(gap.label) }), tone: 'waiting' });
  if ('permitExpiry' in item && item.permitExpiry && item.permitExpiry < localDate(new Date(), timeZone))
    tags.push({ label: t('Permit expired'), tone: 'refused' });
  return { ...row, facts: [row.facts, parent].filter(Boolean).join(' · '), tags };
}
