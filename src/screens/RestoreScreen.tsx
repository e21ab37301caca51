import type { ReactElement } from 'react';

import { RestoreView } from '../features/backup/RestoreView';
import { useRouteParams } from '../navigation/useRouteParams';

export function RestoreScreen(): ReactElement {
  const { document } = useRouteParams<'Restore'>();
  // The key resets the screen's state when another file is opened in it.
  return <RestoreView key={document.uri} document={document} />;
}
