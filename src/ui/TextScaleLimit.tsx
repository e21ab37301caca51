import { createContext, type ReactElement, type ReactNode } from 'react';

const DEFAULT_MAX_FONT_SCALE = 2;

export const MaxFontScaleContext = createContext(DEFAULT_MAX_FONT_SCALE);

/** Limits the system text scale of every Text below it, for overlays that would otherwise cover the map. */
export function TextScaleLimit({ max, children }: { max: number; children: ReactNode }): ReactElement {
  return <MaxFontScaleContext value={max}>{children}</MaxFontScaleContext>;
}
