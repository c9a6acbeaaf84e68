import { Box, IconButton } from '@mui/material';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FiMenu } from 'react-icons/fi';

export function Header({ titleRef, onMenu }: { titleRef: Ref<HTMLElement>; onMenu: () => void }) {
  const { t } = useTranslation();
  return (
    <Box
      component="header"
      sx={{ display: 'flex', alignItems: 'center', minHeight: 72, px: 4, bgcolor: 'background.paper' }}
    >
      <IconButton aria-label={t('Menu')} onClick={onMenu} sx={{ display: { md: 'none' } }}>
        <FiMenu />
      </IconButton>
      <Box ref={titleRef} sx={{ flex: 1, minWidth: 0 }} />
    </Box>
  );
}
