import { Alert, Box, Button } from '@mui/material';
import { ROLE_LABELS, ROLES } from '@waste/core';
import {
  isImportable,
  useList,
  useMailWarning,
  useSetupRow,
  type ListDescription,
  type SetupItem,
} from '@waste/frontend';
import { useTranslation } from 'react-i18next';
import { FiPlus, FiSearch, FiUpload } from 'react-icons/fi';
import { Link, Navigate } from 'react-router';
import { DataTable, TwoLines, type Column } from '../../components/DataTable';
import { FilterSearch, FilterSelect } from '../../components/filters';
import { ListCard } from '../../components/ListCard';
import { Page } from '../../components/Page';
import { FilterPicker } from '../../components/PickerField';
import { Tag } from '../../components/StatusChip';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { ForList } from './ForList';
import { ICONS } from './icons';
import { SetupTabs } from './SetupTabs';

interface CellProps {
  description: ListDescription;
  item: SetupItem;
}

const Facts = ({ description, item }: CellProps) => useSetupRow(description, item).facts || '–';

function Tags({ description, item }: CellProps) {
  const { t } = useTranslation();
  const { tags } = useSetupRow(description, item);
  return (
    <Box sx={{ display: 'flex', flexWrap: 'wrap', gap: 0.5 }}>
      {tags.length === 0 && <Tag tone="done">{t('Ready')}</Tag>}
      {tags.map(({ label, tone }) => (
        <Tag key={label} tone={tone}>
          {label}
        </Tag>
      ))}
    </Box>
  );
}

function List({ description }: { description: ListDescription }) {
  const { t } = useTranslation();
  const { list, slug, title, about, addLabel, emptyTitle, headings, icon, row } = description;
  const { values, bind, isFiltered } = useUrlFilters(['q', 'archived', 'generatorId', 'role', 'edit']);
  const { edit, archived, ...filters } = values;
  const items = useList(`${list}.list`, { ...filters, q: filters.q?.slice(0, 100), archived: archived === 'true' });
  const mailWarning = useMailWarning();
  const base = `/settings/${slug}`;
  if (edit) return <Navigate to={`${base}/${encodeURIComponent(edit)}`} replace />;

  const columns: Column<SetupItem>[] = [
    { heading: headings[0], cell: (item) => <TwoLines main={row(item).title} detail={row(item).detail} /> },
    { heading: headings[1], cell: (item) => <Facts description={description} item={item} />, width: '30%' },
    { heading: t('Status'), cell: (item) => <Tags description={description} item={item} />, width: '26%' },
  ];
  const roles = ROLES.map((value) => ({ value, label: t(ROLE_LABELS[value]) }));
  return (
    <Page title={title}>
      <SetupTabs />
      {list === 'users' && mailWarning && <Alert severity="info">{mailWarning}</Alert>}
      <ListCard
        filters={
          <>
            <FilterSearch label={t('Search this list')} {...bind('q')} />
            {list === 'sites' && <FilterPicker label={t('Generator')} list="generators" {...bind('generatorId')} />}
            {list === 'users' && <FilterSelect label={t('Role')} options={roles} {...bind('role')} />}
            <FilterSelect
              label={t('Show')}
              allLabel={t('In use')}
              options={[{ value: 'true', label: t('Archived') }]}
              {...bind('archived')}
            />
          </>
        }
        actions={
          <>
            {isImportable(list) && (
              <Button component={Link} to={`${base}/import`} variant="outlined" startIcon={<FiUpload />}>
                {t('Import')}
              </Button>
            )}
            <Button component={Link} to={`${base}/new`} variant="contained" startIcon={<FiPlus />}>
              {addLabel}
            </Button>
          </>
        }
      >
        <DataTable
          label={title}
          list={items}
          columns={columns}
          rowLink={({ id }) => `${base}/${id}`}
          empty={
            isFiltered
              ? { icon: FiSearch, title: t('Nothing found'), text: t('Try other words or filters.') }
              : { icon: ICONS[icon], title: emptyTitle, text: about }
          }
        />
      </ListCard>
    </Page>
  );
}

export default function ListPage() {
  return <ForList>{(description) => <List description={description} />}</ForList>;
}
