import { lazy, Suspense, type ComponentType } from 'react';

/**
 * Keeps the chart library out of the app's start. A browser that cannot fetch
 * it leaves the chart blank, and the rest of the screen working.
 */
export function lazyChart<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
): ComponentType<Props> {
  const Chart = lazy(() => load().catch(() => ({ default: () => null })));
  return function LazyChart(props) {
    return (
      <Suspense>
        <Chart {...props} />
      </Suspense>
    );
  };
}
