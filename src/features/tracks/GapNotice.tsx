import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Track } from '../../lib/tracks/types';
import { Banner } from '../../ui';
import { useFormatters } from '../units/useFormatters';

export function GapNotice({ track: { gapCount, gapDurationMs } }: { track: Track }): ReactElement | null {
  const { t } = useTranslation('tracks');
  const { formatDuration } = useFormatters();
  if (gapCount === 0) return null;
  const title = t('gapTitle', { count: gapCount, duration: formatDuration(gapDurationMs).text });
  return <Banner tone="warning" icon="map-marker-path" title={title} message={t('gapMessage')} />;
}
