import { Button } from '@mui/material';
import { useTranslation } from 'react-i18next';
import { FiPlus } from 'react-icons/fi';
import { Link } from 'react-router';

export function RequestPickupButton() {
  const { t } = useTranslation();
  return (
    <Button component={Link} to="/requests/new" variant="contained" startIcon={<FiPlus />}>
      {t('Request pickup')}
    </Button>
  );
}
