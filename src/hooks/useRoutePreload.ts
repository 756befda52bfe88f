import { useEffect } from 'react';

interface RouteContext {
  (routePath: string): unknown;
  keys: () => string[];
}

/** Evaluates one route module per idle period. The router would evaluate it during the tap that opens it. */
export function useRoutePreload(routeContext: RouteContext): void {
  useEffect(() => {
    const routePaths = [...routeContext.keys()];
    function loadNextRoute(): void {
      const routePath = routePaths.shift();
      if (routePath === undefined) return;
      routeContext(routePath);
      callbackId = requestIdleCallback(loadNextRoute);
    }
    let callbackId = requestIdleCallback(loadNextRoute);
    return () => cancelIdleCallback(callbackId);
  }, [routeContext]);
}
