import { useRead } from '@waste/frontend';
import { useTranslation } from 'react-i18next';
import { Navigate, useParams } from 'react-router';
import { Page } from '../../components/Page';
import { Loaded } from '../../components/states';

/** A request is followed on its batch's page. */
export default function RequestPage() {
  const { t } = useTranslation();
  const { id = '' } = useParams();
  const query = useRead('getRequest', { id });
  return (
    <Page title={t('Requests')}>
      <Loaded query={query}>{({ batchId }) => <Navigate to={`/batches/${batchId}`} replace />}</Loaded>
    </Page>
  );
}
