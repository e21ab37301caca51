import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canFormatPosition, getFormatDatum, usesOldLettering, type FormatOptions } from '../../lib/coordinates';
import { isOutsideDatumArea, type Position } from '../../lib/geodesy';
import { Banner } from '../../ui';
import { useCoordinateNames } from './useCoordinateNames';

type FormatNoticeProps = { position: Position; options: FormatOptions };

/** States what the reader of a grid must know: a fallback to MGRS, a datum outside its area, or the AL letters. */
export function FormatNotice({ position, options }: FormatNoticeProps): ReactElement {
  const { t } = useTranslation('coordinates');
  const names = useCoordinateNames();
  if (!canFormatPosition(position, options)) {
    return <Banner tone="warning" message={t('outsideGridNotice', { grid: names.getFormatName(options) })} />;
  }
  const datum = getFormatDatum(options);
  return (
    <>
      {isOutsideDatumArea(position, datum) && (
        <Banner tone="warning" message={t('outsideAreaNotice', { datum: names.getDatumName(datum) })} />
      )}
      {usesOldLettering(options) && <Banner tone="primary" message={t('oldLettersNotice', { datum: datum.name })} />}
    </>
  );
}
