import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countPlannedRecords, RECORD_KINDS, type ImportPlan, type ImportResult } from '../../lib/interchange';
import { getFormatLocale } from '../../lib/units/number';
import { Banner, Readout, ReadoutRow } from '../../ui';
import { ImportMap } from './ImportMap';

/** The counts are those of the records that the import will add. */
export function ImportSummary({ result, plan }: { result: ImportResult; plan: ImportPlan }): ReactElement {
  const { t, i18n } = useTranslation('interchange');
  const hasDuplicates = plan.duplicateNames.length > 0;
  return (
    <>
      <ReadoutRow>
        {RECORD_KINDS.map((kind) => (
          <Readout
            key={kind}
            label={t(`records.${kind}`)}
            value={plan[kind].length.toLocaleString(getFormatLocale(i18n.language))}
          />
        ))}
      </ReadoutRow>
      {countPlannedRecords(plan) === 0 && hasDuplicates && <Banner message={t('import.nothingNew')} />}
      <ImportMap content={result} />
    </>
  );
}
