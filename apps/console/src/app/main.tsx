import '@fontsource/ibm-plex-sans-arabic/400.css';
import '@fontsource/ibm-plex-sans-arabic/600.css';
import '@fontsource/ibm-plex-sans-arabic/700.css';
import './styles.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { BrowserRouter } from 'react-router';
import { queryClient } from '@/shared/api';
import { Console } from './Console';

createRoot(document.getElementById('root')!).render(
  <StrictMode>
    <QueryClientProvider client={queryClient}>
      {/* In a transition, a quick second key would still act on the case that was just left. */}
      <BrowserRouter basename={import.meta.env.BASE_URL} useTransitions={false}>
        <Console />
      </BrowserRouter>
    </QueryClientProvider>
  </StrictMode>,
);
