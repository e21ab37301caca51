import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getSymbol } from '../../lib/symbols/catalog';

/** Returns a function that names a symbol: "Camp", or "Infantry, Friendly" for a unit. */
export function useSymbolName(): (code: string) => string {
  const { t } = useTranslation('symbols');
  return useCallback(
    (code) => {
      const { kind, type, group } = getSymbol(code);
      const typeName = t(`types.${type}`);
      return kind === 'unit' ? t('unitName', { type: typeName, affiliation: t(`groups.${group}`) }) : typeName;
    },
    [t],
  );
}
