import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';

import { ConfirmProvider } from './ConfirmProvider';
import { ModalStackContext } from './modalStack';
import { SnackbarProvider } from './SnackbarProvider';

/** Draws sheets, confirmations and snackbars over `children`. Mount it below every provider that a sheet needs. */
export function UiHost({ children }: { children: ReactNode }): ReactElement {
  const [modalIds, setModalIds] = useState<string[]>([]);
  const modalStack = useMemo(() => ({ modalIds, setModalIds }), [modalIds]);
  return (
    <ModalStackContext value={modalStack}>
      <SnackbarProvider>
        <ConfirmProvider
          renderContent={(confirmSheet) => (
            <Portal.Host>
              <View aria-hidden={modalIds.length > 0} collapsable={false} style={{ flex: 1 }}>
                {children}
              </View>
              {confirmSheet}
            </Portal.Host>
          )}
        />
      </SnackbarProvider>
    </ModalStackContext>
  );
}
