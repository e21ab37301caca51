import { useTranslation } from 'react-i18next';

import { createStampLines } from '../../i18n/stampText';
import type { Capture } from '../../lib/gridCamera/capture';
import type { StampLine } from '../../lib/gridCamera/stampLayout';
import { getLocationStatus } from '../../lib/location/locationStatus';
import { useServices } from '../../services/ServicesContext';
import { useSetting, useStores } from '../../store/StoresContext';
import { useFormatOptions } from '../coordinates';
import { useLocationWatch } from '../location/useLocation';
import { useOrientationWatch } from '../orientation/useHeading';
import { useFormatters } from '../units/useFormatters';

/** Runs the sensors, and returns a function that reads them and words the stamp. It never re-renders the caller. */
export function useStamp(): () => { capture: Capture; lines: StampLine[] } {
  const { i18n } = useTranslation();
  const { clock } = useServices();
  const { location, orientation } = useStores();
  const context = {
    i18n,
    formatters: useFormatters(),
    formatOptions: useFormatOptions(),
    angleUnit: useSetting('angleUnit'),
  };
  useLocationWatch();
  useOrientationWatch();

  return () => {
    const takenAt = clock.getNowMs();
    const capture = {
      takenAt,
      fix: location.getState().fix,
      locationStatus: getLocationStatus(location.getState(), takenAt),
      magneticHeadingDeg: orientation.getState().magneticHeadingDeg,
      isCompassCalibrated: orientation.getState().status === 'ready',
    };
    return { capture, lines: createStampLines(capture, context) };
  };
}
