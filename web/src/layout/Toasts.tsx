import { useTranslation } from 'react-i18next';
import { Slide, ToastContainer } from 'react-toastify';

export function Toasts() {
  const { t } = useTranslation();
  return (
    <ToastContainer position="bottom-center" transition={Slide} hideProgressBar limit={3} aria-label={t('Messages')} />
  );
}
