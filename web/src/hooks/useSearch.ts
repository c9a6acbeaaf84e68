import { STATUS_LABELS } from '@waste/core';
import { useList, useSession, useSettled } from '@waste/frontend';
import { useTranslation } from 'react-i18next';

export interface SearchResult {
  group: string;
  to: string;
  label: string;
  detail: string;
}

const limit = 5;

/** Manifests by number; and the batches of a site, a waste type or a generator, by name. */
export function useSearch(text: string) {
  const { t } = useTranslation();
  const { role } = useSession().me;
  const typed = text.trim().slice(0, 60);
  const q = useSettled(typed);
  const byName = q && (role === 'admin' || role === 'generator') ? { q, limit } : null;
  const manifests = useList('listManifests', q ? { number: q, limit } : null);
  const sites = useList('sites.list', byName);
  const wasteTypes = useList('wasteTypes.list', byName);
  const generators = useList('generators.list', role === 'admin' ? byName : null);
  const lists = [manifests, sites, wasteTypes, generators];

  const results: SearchResult[] = [
    ...(manifests.items ?? []).map(({ id, number, generatorName, status }) => ({
      group: t('Manifests'),
      to: `/manifests/${id}`,
      label: number ?? t('Draft'),
      detail: `${generatorName} · ${t(STATUS_LABELS[status])}`,
    })),
    ...(generators.items ?? []).map(({ id, legalName, taxId }) => ({
      group: t('Batches by generator'),
      to: `/batches?generatorId=${id}`,
      label: legalName,
      detail: taxId,
    })),
    ...(sites.items ?? []).map(({ id, name, address }) => ({
      group: t('Batches by site'),
      to: `/batches?siteId=${id}`,
      label: name,
      detail: address,
    })),
    ...(wasteTypes.items ?? []).map(({ id, name, code }) => ({
      group: t('Batches by waste type'),
      to: `/batches?wasteTypeId=${id}`,
      label: name,
      detail: code,
    })),
  ];
  const isLoading = q !== typed || lists.some(({ items, isFetching }) => isFetching && !items);
  return { results: isLoading ? [] : results, isLoading, failure: lists.find(({ failure }) => failure)?.failure };
}
