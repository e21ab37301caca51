import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinCaption } from '../../i18n/coordinateNames';
import { getReadingDatum } from '../../lib/conversion';
import { type Datum, isOutsideDatumArea, WGS84_DATUM } from '../../lib/geodesy';
import type { CharacterMark } from '../../lib/scan/types';
import type { DistanceFlags } from '../../lib/scanReview/rowStatus';
import type { ValidScanRow } from '../../lib/scanReview/scanRow';
import { Text } from '../../ui';
import { useCoordinateNames } from '../coordinates';
import { useReferencePosition } from '../location/useLocation';
import { useOldReferenceWarning } from '../location/useOldReferenceWarning';
import { useFormatters } from '../units/useFormatters';

type RowNotesProps = { row: ValidScanRow; flags: DistanceFlags; datum: Datum; referenceAgeMs: number | null };

/** O and 0 look alike in the note too, so it says which is the letter. */
function classifyRepair(
  original: string,
  character: string,
): 'inserted' | 'letterAsDigit' | 'digitAsLetter' | 'repaired' {
  if (original === '') return 'inserted';
  if (/^[a-z]\d$/i.test(original + character)) return 'letterAsDigit';
  return /^\d[a-z]$/i.test(original + character) ? 'digitAsLetter' : 'repaired';
}

/** A reading's format, precision and range, and then each reason to doubt it. */
export function RowNotes({ row, flags, datum, referenceAgeMs }: RowNotesProps): ReactElement {
  const { t } = useTranslation(['scan', 'coordinateInput', 'coordinates']);
  const names = useCoordinateNames();
  const formatters = useFormatters();
  const userPosition = useReferencePosition();
  const { reading } = row;
  const oldReferenceWarning = useOldReferenceWarning(reading.completedPrefix, referenceAgeMs);

  function describeMark(mark: CharacterMark): string[] {
    const character = row.text[mark.index];
    if (mark.kind === 'completed') return [];
    if (mark.kind === 'disputed') return mark.others.map((other) => t('note.disputed', { character, other }));
    if (!/[a-z\d]/i.test(character)) return [t(character === '.' ? 'note.decimalPoint' : 'note.symbol')];
    return [t(`note.${classifyRepair(mark.original, character)}`, { original: mark.original, character })];
  }

  const readingDatum = getReadingDatum(reading, datum);
  const range = userPosition && formatters.formatRangeAndBearing(userPosition, reading.position);
  const facts = joinCaption(
    names.getFormatName(reading),
    names.getPrecisionName(reading.precisionDigits),
    (readingDatum !== WGS84_DATUM || datum !== WGS84_DATUM) && names.describeDatum({ ...reading, datum: readingDatum }),
    range && t('fromUser', { distance: range.distance.text, bearing: range.bearing.text }),
  );
  const assumptions = joinCaption(
    reading.completedPrefix && t('note.completed', { prefix: reading.completedPrefix }),
    row.alternatives.length > 0 &&
      reading.interpretation &&
      t(`coordinateInput:interpretations.${reading.interpretation}`),
  );
  const warnings = joinCaption(
    ...new Set(row.marks.flatMap(describeMark)),
    oldReferenceWarning,
    flags.isFarFromUser && t('note.farFromUser'),
    flags.isFarFromOthers && t('note.farFromOthers'),
    isOutsideDatumArea(reading.position, readingDatum) &&
      t('coordinates:outsideAreaNotice', { datum: names.getDatumName(readingDatum) }),
    row.isContradicted && t('note.contradicted'),
  );

  return (
    <>
      <Text variant="caption" color="textSecondary">
        {facts}
      </Text>
      {assumptions !== '' && (
        <Text variant="caption" color="primary">
          {assumptions}
        </Text>
      )}
      {warnings !== '' && (
        <Text variant="captionStrong" color="warning">
          {warnings}
        </Text>
      )}
    </>
  );
}
