import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ErrorBoundary } from '../features/errors/ErrorBoundary';
import { DETAIL_ROUTES } from './detailRoutes';
import { HOME_ROUTES, type HomeRoute } from './homeRoutes';
import type { RouteDefinition } from './routeDefinition';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const SCREEN_OPTIONS = { headerShown: false };

const detailRoutes: [string, RouteDefinition][] = Object.entries(DETAIL_ROUTES);
const inTabRoutes = detailRoutes.filter(([, route]) => !route.isFullScreen);

function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}

function renderStackScreen([name, { getComponent }]: [string, RouteDefinition]): ReactElement {
  return <Stack.Screen key={name} name={name} getComponent={getComponent} />;
}

/** Each tab has its own stack, so that a detail screen keeps the tab bar and returns to where it was opened. */
function TabStack({ home }: { home: HomeRoute }): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
      {renderStackScreen([home.name, home])}
      {inTabRoutes.map(renderStackScreen)}
    </Stack.Navigator>
  );
}

function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator screenOptions={SCREEN_OPTIONS} tabBar={(props) => <TabBar {...props} />}>
      {HOME_ROUTES.map((home) => (
        <Tabs.Screen key={home.name} name={`${home.name}Tab`}>
          {() => <TabStack home={home} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

/** The root stack holds every detail route, because a full-screen route can open any other. */
export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {detailRoutes.map(renderStackScreen)}
    </Stack.Navigator>
  );
}
