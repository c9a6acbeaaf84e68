import { useTranslation } from 'react-i18next';
import { Page } from '../../components/Page';
import { Workbench } from './Workbench';

export default function PlanPage() {
  const { t } = useTranslation();
  return (
    <Page title={t('Plan')}>
      <Workbench />
    </Page>
  );
}
