import { Box, Drawer, Link, useMediaQuery } from '@mui/material';
import { LiveProvider } from '@waste/frontend';
import { Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet } from 'react-router';
import { TitleSlot } from '../components/Page';
import { Loading } from '../components/states';
import { useBrowserState } from '../hooks/useBrowserState';
import { useUsage } from '../hooks/useUsage';
import { colors, SIDEBAR_WIDTH } from '../styles/theme';
import { Header } from './Header';
import { Sidebar } from './Sidebar';
import { Toasts } from './Toasts';

const streamFetch = fetch.bind(window);
const sidebarPaper = { width: SIDEBAR_WIDTH, bgcolor: colors.sidebar, color: colors.onAction, border: 0 };
const skipLink = {
  position: 'fixed',
  top: -80,
  left: 8,
  zIndex: 'tooltip',
  p: 1.5,
  borderRadius: 1,
  bgcolor: 'background.paper',
  '&:focus': { top: 8 },
};

export default function Shell() {
  const { t } = useTranslation();
  const isWide = useMediaQuery((theme) => theme.breakpoints.up('md'), { noSsr: true });
  const [isMenuOpen, setMenuOpen] = useState(false);
  const [titleSlot, setTitleSlot] = useState<HTMLElement | null>(null);
  const closeMenu = () => setMenuOpen(false);
  const browser = useBrowserState();
  useUsage();
  return (
    <LiveProvider fetch={streamFetch} {...browser}>
      <Link href="#content" sx={skipLink}>
        {t('Skip to content')}
      </Link>
      <Drawer
        variant={isWide ? 'permanent' : 'temporary'}
        open={isMenuOpen}
        onClose={closeMenu}
        slotProps={{ paper: { sx: sidebarPaper, 'aria-label': isWide ? undefined : t('Menu') } }}
      >
        <Sidebar onNavigate={closeMenu} />
      </Drawer>
      <Box sx={{ ml: { md: `${SIDEBAR_WIDTH}px` } }}>
        <Header titleRef={setTitleSlot} onMenu={() => setMenuOpen(true)} />
        <Box component="main" id="content" sx={{ p: { xs: 2, sm: 3, lg: 4 }, maxWidth: 1500, mx: 'auto' }}>
          {titleSlot && (
            <TitleSlot value={titleSlot}>
              <Suspense fallback={<Loading />}>
                <Outlet />
              </Suspense>
            </TitleSlot>
          )}
        </Box>
      </Box>
      <Toasts />
    </LiveProvider>
  );
}
