import { renderHook } from '@testing-library/react-native';

import { useRoutePreload } from './useRoutePreload';

function renderPreload() {
  const routeContext = Object.assign(jest.fn(), { keys: () => ['./index.tsx', './rigs/new.tsx'] });
  return { routeContext, ...renderHook(() => useRoutePreload(routeContext)) };
}

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(globalThis, { requestIdleCallback: setTimeout, cancelIdleCallback: clearTimeout });
});

it('loads one route in an idle period', () => {
  const { routeContext } = renderPreload();

  jest.runOnlyPendingTimers();

  expect(routeContext.mock.calls).toEqual([['./index.tsx']]);
});

it('loads every route once', () => {
  const { routeContext } = renderPreload();

  jest.runAllTimers();

  expect(routeContext.mock.calls).toEqual([['./index.tsx'], ['./rigs/new.tsx']]);
});

it('loads no route after unmounting', () => {
  const { routeContext, unmount } = renderPreload();

  unmount();
  jest.runAllTimers();

  expect(routeContext).not.toHaveBeenCalled();
});
