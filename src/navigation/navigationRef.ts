import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from './routeTypes';

/** Navigates from outside a screen. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
