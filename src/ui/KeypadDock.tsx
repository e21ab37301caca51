import {
  createContext,
  useContext,
  useLayoutEffect,
  useMemo,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import type { HostInstance } from 'react-native';

export type DockedKeypad = { element: ReactElement; fieldRef: RefObject<HostInstance | null> };

type Dock = { show: (keypad: DockedKeypad) => void; hide: (keypad: DockedKeypad) => void };

export const DockContext = createContext<Dock | undefined>(undefined);

/** Holds the keypad that a Screen or Sheet shows at its bottom edge, where the system keyboard would be. */
export function useDock(): { dock: Dock; keypad: DockedKeypad | undefined } {
  const [keypad, setKeypad] = useState<DockedKeypad>();
  const dock = useMemo<Dock>(
    () => ({ show: setKeypad, hide: (hidden) => setKeypad((current) => (current === hidden ? undefined : current)) }),
    [],
  );
  return { dock, keypad };
}

type KeypadDockProps = { fieldRef: DockedKeypad['fieldRef']; children: ReactElement };

/** Renders `children` in the dock of the enclosing Screen or Sheet, or inline when there is neither. */
export function KeypadDock({ fieldRef, children }: KeypadDockProps): ReactElement | null {
  const dock = useContext(DockContext);
  useLayoutEffect(() => {
    const keypad = { element: children, fieldRef };
    dock?.show(keypad);
    return () => dock?.hide(keypad);
  }, [dock, children, fieldRef]);
  return dock ? null : children;
}
