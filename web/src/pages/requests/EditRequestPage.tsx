import { useRead } from '@waste/frontend';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { Page } from '../../components/Page';
import { Loaded } from '../../components/states';
import { RequestForm } from './RequestForm';

export default function EditRequestPage() {
  const { t } = useTranslation();
  const { id = '' } = useParams();
  const query = useRead('getRequest', { id });
  return (
    <Page title={t('Edit request')} back={{ to: '/requests', label: t('Requests') }}>
      <Loaded query={query}>{(request) => <RequestForm key={id} request={request} />}</Loaded>
    </Page>
  );
}
