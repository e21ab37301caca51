import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, type ReactElement } from 'react';
import { Portal } from 'react-native-paper';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';

export type SheetVisibilityProps = { isVisible: boolean; onClose: () => void };

/**
 * A modal bottom sheet, drawn by UiHost above the tab bar. Its children are mounted only while it is visible, and see
 * the contexts above UiHost and the navigation contexts of the calling screen. `onClose` is a request: the sheet stays
 * open until `isVisible` is false.
 */
export function Sheet({ isVisible, ...panelProps }: SheetVisibilityProps & SheetPanelProps): ReactElement | null {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  if (!isVisible) return null;
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <SheetPanel {...panelProps} />
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}
