import type { ReactElement } from 'react';

import { Scanner } from '../features/scan/Scanner';
import { useRouteParams } from '../navigation/useRouteParams';

export function ScanScreen(): ReactElement {
  const { mode = 'standalone', datumId } = useRouteParams<'Scan'>() ?? {};
  return <Scanner mode={mode} datumId={datumId} />;
}
