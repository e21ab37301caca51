import { type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { getAltitudes } from '../../lib/altitude/altitudes';
import type { Fix } from '../../lib/location/fix';
import { Readout, ReadoutRow } from '../../ui';
import { useFormatters } from '../units/useFormatters';

export function AltitudeReadouts({ fix }: { fix: Fix }): ReactElement {
  const { t } = useTranslation('position');
  const { formatAltitude } = useFormatters();
  // The first altitude loads the geoid, which must not delay the grid.
  const deferredFix = useDeferredValue<Fix | null>(fix, null);
  const altitudes = deferredFix && getAltitudes(deferredFix);

  function getFigure(altitudeM: number | undefined): { value: string; unit?: string } {
    if (altitudeM === undefined) return { value: '–' };
    const { value, unit } = formatAltitude(altitudeM);
    return { value, unit };
  }

  return (
    <ReadoutRow>
      <Readout label={t('seaLevel')} {...getFigure(altitudes?.seaLevelM)} />
      <Readout label={t('ellipsoid')} {...getFigure(altitudes?.ellipsoidM)} />
    </ReadoutRow>
  );
}
