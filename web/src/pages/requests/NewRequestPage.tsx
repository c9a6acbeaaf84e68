import { useTranslation } from 'react-i18next';
import { Page } from '../../components/Page';
import { RequestForm } from './RequestForm';

export default function NewRequestPage() {
  const { t } = useTranslation();
  return (
    <Page title={t('Request pickup')} back={{ to: '/requests', label: t('Requests') }}>
      <RequestForm />
    </Page>
  );
}
