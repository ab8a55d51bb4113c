import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { Providers, type AppProps } from './Providers';

const routes = require.context('../../app');

export function QarisApp(props: AppProps): ReactNode {
  return (
    <Providers {...props}>
      <ExpoRoot context={routes} />
    </Providers>
  );
}
