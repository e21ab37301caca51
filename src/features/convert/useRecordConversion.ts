import { useTranslation } from 'react-i18next';

import { getReadingDatum } from '../../lib/conversion';
import { useStores } from '../../store/StoresContext';
import { useSnackbar } from '../../ui';
import type { CoordinateInputState } from '../coordinateInput';

/** Returns a function that adds the input's current reading, if it has one, to the recent conversions. */
export function useRecordConversion({ reading, datum }: CoordinateInputState): () => void {
  const { t } = useTranslation('convert');
  const { conversions } = useStores();
  const showSnackbar = useSnackbar();
  return () => {
    if (!reading) return;
    conversions
      .getState()
      .addConversion({
        text: reading.text,
        format: reading.format,
        datumId: getReadingDatum(reading, datum).id,
        localGridId: reading.localGrid?.id ?? null,
      })
      .catch(() => showSnackbar({ message: t('recentFailed'), tone: 'error' }));
  };
}
