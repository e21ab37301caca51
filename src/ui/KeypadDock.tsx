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

import { spacing } from '../theme';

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

/** Reports the least scroll offset of `content` at which the keypad's field, and a message under it, are in view. */
export function measureFieldOffset(
  fieldRef: DockedKeypad['fieldRef'] | undefined,
  content: HostInstance | null,
  visibleHeight: number,
  onMeasured: (minOffset: number) => void,
): void {
  if (!content) return;
  fieldRef?.current?.measureLayout(content, (_x, y, _width, height) => {
    onMeasured(Math.max(0, y + height + spacing.xxl - visibleHeight));
  });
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
