import { Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet, ScrollRestoration } from 'react-router';
import { Slide, ToastContainer } from 'react-toastify';
import { Loading } from '../components/states';

export function Root() {
  const { t } = useTranslation();
  return (
    <>
      <Suspense fallback={<Loading />}>
        <Outlet />
      </Suspense>
      <ToastContainer
        position="bottom-center"
        transition={Slide}
        hideProgressBar
        limit={3}
        aria-label={t('Messages')}
      />
      <ScrollRestoration />
    </>
  );
}
