import type { ReactElement, ReactNode } from 'react';

import { Row } from './Row';

export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return <Row isWrapping>{children}</Row>;
}
