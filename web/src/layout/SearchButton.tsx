import { Box, ButtonBase } from '@mui/material';
import { UNREACHABLE } from '@waste/frontend';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FiSearch } from 'react-icons/fi';
import { toast } from 'react-toastify';
import { colors } from '../styles/theme';

const lookOfAField = {
  flexShrink: 0,
  justifyContent: 'flex-start',
  gap: 1.25,
  width: { xs: 44, lg: 240 },
  height: 44,
  px: 1.5,
  borderRadius: '12px',
  font: 'inherit',
  fontSize: 14,
  color: 'text.secondary',
  bgcolor: { lg: colors.field },
  '&:hover': { color: 'text.primary' },
};

export function SearchButton() {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<typeof import('./SearchDialog')>();
  // Not React's lazy: with no connection it would take the whole page down, and any form on it.
  const open = () => import('./SearchDialog').then(setOpened, () => toast.error(t(UNREACHABLE.message)));
  return (
    <>
      <ButtonBase aria-label={t('Search')} aria-haspopup="dialog" onClick={open} sx={lookOfAField}>
        <FiSearch size={20} />
        <Box component="span" sx={{ display: { xs: 'none', lg: 'inline' } }}>
          {t('Search')}
        </Box>
      </ButtonBase>
      {opened && <opened.SearchDialog onClose={() => setOpened(undefined)} />}
    </>
  );
}
