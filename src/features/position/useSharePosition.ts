import { useTranslation } from 'react-i18next';

import type { Fix } from '../../lib/location/fix';
import { formatDateTimeGroup } from '../../lib/time/dateTimeGroup';
import { useCoordinateNames } from '../coordinates';
import { useTextActions } from '../textActions/useTextActions';
import { useFormatters } from '../units/useFormatters';
import { useOwnFormatOptions } from './useOwnFormatOptions';

type SharePosition = {
  formatGrid: (fix: Fix) => string;
  copyFix: (fix: Fix) => void;
  /** Adds the accuracy and the time of the fix, since a message may be read much later. */
  shareFix: (fix: Fix) => void;
};

export function useSharePosition(): SharePosition {
  const { t } = useTranslation('position');
  const { copyText, shareText } = useTextActions();
  const { formatAccuracy } = useFormatters();
  const { formatWithDatum } = useCoordinateNames();
  const options = useOwnFormatOptions();

  const formatGrid = (fix: Fix): string => formatWithDatum(fix.position, options);
  function shareFix(fix: Fix): void {
    const accuracy = formatAccuracy(fix.accuracyM).text;
    void shareText(t('shareText', { grid: formatGrid(fix), accuracy, time: formatDateTimeGroup(fix.timeMs) }));
  }
  return { formatGrid, copyFix: (fix) => void copyText(formatGrid(fix)), shareFix };
}
