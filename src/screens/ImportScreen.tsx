import type { ReactElement } from 'react';

import { ImportView } from '../features/interchange/ImportView';
import { useRouteParams } from '../navigation/useRouteParams';

export function ImportScreen(): ReactElement {
  const { document } = useRouteParams<'Import'>();
  // The key resets the screen's state when another file is opened in it.
  return <ImportView key={document.uri} document={document} />;
}
