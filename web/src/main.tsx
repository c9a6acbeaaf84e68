import '@fontsource/inter/400.css';
import '@fontsource/inter/600.css';
import '@fontsource/inter/800.css';
import { CssBaseline, ThemeProvider } from '@mui/material';
import { startTranslation } from '@waste/frontend';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { Provider } from 'react-redux';
import { createBrowserRouter, RouterProvider } from 'react-router';
import { routes } from './routes';
import { store } from './store';
import { chosenLanguage } from './store/language';
import { theme } from './styles/theme';

document.documentElement.lang = chosenLanguage();
await startTranslation(chosenLanguage());

createRoot(document.getElementById('root') as HTMLElement).render(
  <StrictMode>
    <Provider store={store}>
      <ThemeProvider theme={theme}>
        <CssBaseline />
        <RouterProvider router={createBrowserRouter(routes)} />
      </ThemeProvider>
    </Provider>
  </StrictMode>,
);
