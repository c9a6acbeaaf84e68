import { Button } from '@mui/material';
import { useTranslation } from 'react-i18next';
import type { IconType } from 'react-icons';
import { FiAlertTriangle, FiCompass, FiLock } from 'react-icons/fi';
import { Link } from 'react-router';
import { Page } from '../components/Page';
import { Empty } from '../components/states';

function DeadEnd({ icon, title, text }: { icon: IconType; title: string; text: string }) {
  const { t } = useTranslation();
  const home = (
    <Button component={Link} to="/" variant="contained">
      {t('Go to the start page')}
    </Button>
  );
  return (
    <Page title={title}>
      <Empty icon={icon} title={text} action={home} />
    </Page>
  );
}

export function NotFound() {
  const { t } = useTranslation();
  return <DeadEnd icon={FiCompass} title={t('Page not found')} text={t('There is no page at this address')} />;
}

export function NotAllowed() {
  const { t } = useTranslation();
  return <DeadEnd icon={FiLock} title={t('No access')} text={t('This page is not for your role')} />;
}

/** Also shown when a page's code cannot be fetched, as after an upgrade of the server. */
export function Crashed() {
  const { t } = useTranslation();
  return (
    <Page title={t('Something went wrong')}>
      <Empty
        icon={FiAlertTriangle}
        title={t('This page could not be shown')}
        text={t('What you have saved is safe. Check your connection, then reload the page.')}
        action={
          <Button variant="contained" onClick={() => location.reload()}>
            {t('Reload')}
          </Button>
        }
      />
    </Page>
  );
}
