import {
  attentionOptions,
  useSession,
  useWording,
  type ManifestFilterName,
  type ManifestFilterValues,
} from '@waste/frontend';
import { Card, DateInput, Select, SetupSelect, TextBox } from '../../components';

interface Props {
  filters: ManifestFilterValues;
  onChange: (name: ManifestFilterName, value: string) => void;
}

export function ManifestFilters({ filters, onChange }: Props) {
  const wording = useWording();
  const { t } = wording;
  const { role } = useSession().me;
  const bound = (name: ManifestFilterName) => ({
    value: filters[name] ?? '',
    onChange: (value: string) => onChange(name, value),
  });
  return (
    <Card>
      <Select
        label={t('Needs attention')}
        noneLabel={t('Any')}
        options={attentionOptions(wording)}
        {...bound('attention')}
      />
      {role === 'admin' && (
        <SetupSelect list="generators" label={t('Generator')} noneLabel={t('Any')} {...bound('generatorId')} />
      )}
      {(role === 'admin' || role === 'generator') && (
        <SetupSelect list="sites" label={t('Site')} noneLabel={t('Any')} {...bound('siteId')} />
      )}
      <TextBox label={t('Waste code')} autoCorrect={false} maxLength={40} {...bound('code')} />
      <DateInput clearable label={t('From')} {...bound('from')} />
      <DateInput clearable label={t('To')} min={filters.from || undefined} {...bound('to')} />
    </Card>
  );
}
