import type { ComponentType } from 'react';

export type RouteDefinition = {
  /** Defers loading the screen's module until the route opens. The screen reads its parameters with `useRouteParams`. */
  getComponent: () => ComponentType;
  /** Covers the tab bar. */
  isFullScreen?: boolean;
};

export type RouteDefinitions<ParamList> = Record<keyof ParamList, RouteDefinition>;
