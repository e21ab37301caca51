import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatters, type Formatters } from '../../i18n/formatters';
import { useServices } from '../../services/ServicesContext';
import { useSetting } from '../../store/StoresContext';
import { useFormatOptions } from '../coordinates/useFormatOptions';

/** The formatters for the user's language, units, north and grid. The object changes only when one of those does. */
export function useFormatters(): Formatters {
  const { i18n } = useTranslation('units');
  const { language } = i18n;
  const { clock } = useServices();
  const formatOptions = useFormatOptions();
  const unitSystem = useSetting('unitSystem');
  const northReference = useSetting('northReference');
  const angleUnit = useSetting('angleUnit');

  return useMemo(() => {
    const settings = { unitSystem, northReference, angleUnit };
    return createFormatters({ i18n, language, settings, formatOptions, getNowMs: clock.getNowMs });
  }, [i18n, language, unitSystem, northReference, angleUnit, formatOptions, clock]);
}
