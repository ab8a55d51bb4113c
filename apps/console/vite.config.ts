import tailwindcss from '@tailwindcss/vite';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react(), tailwindcss()],
  resolve: { tsconfigPaths: true },
  // The console is one screen, so splitting its script would save nothing.
  build: { chunkSizeWarningLimit: 800 },
});
