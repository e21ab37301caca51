import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../ui';

export function NoMatchState({ query, onClear }: { query: string; onClear: () => void }): ReactElement {
  const { t } = useTranslation('waypoints');
  return (
    <EmptyState
      icon="magnify"
      title={t('list.noMatchTitle')}
      message={t('list.noMatchMessage', { query: query.trim() })}
      secondaryAction={{ label: t('list.clearSearch'), onPress: onClear }}
    />
  );
}
