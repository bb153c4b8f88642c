import { ExpoRoot } from 'expo-router';
import type { ComponentProps } from 'react';

import { AppContext, type App } from '../../hooks/app-context';

interface RootProps {
  app: App;
  routes: ComponentProps<typeof ExpoRoot>['context'];
}

/** What each entry point registers, with its own services. */
export function Root({ app, routes }: RootProps) {
  return (
    <AppContext value={app}>
      <ExpoRoot context={routes} />
    </AppContext>
  );
}
