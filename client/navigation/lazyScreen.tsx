import { lazy, Suspense, type ComponentType, type ReactElement } from 'react';

import { LoadPlaceholder } from '@/components/feedback/LoadPlaceholder';
import { Screen } from '@/components/layout/Screen';

const FALLBACK = (
  <Screen>
    <LoadPlaceholder load={{ status: 'loading' }} />
  </Screen>
);

/** A navigator's `screenLayout`. Screens with heavy libraries are lazy, to keep start-up short. */
export function renderWithSuspense({ children }: { children: ReactElement }): ReactElement {
  return <Suspense fallback={FALLBACK}>{children}</Suspense>;
}

/** The component that the module exports as `name`. The module is evaluated on first render. */
export function createLazyScreen<Name extends string, Props>(
  loadModule: () => Promise<Record<Name, ComponentType<Props>>>,
  name: Name,
): ComponentType<Props> {
  return lazy<ComponentType<Props>>(async () => ({ default: (await loadModule())[name] }));
}
