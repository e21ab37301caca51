import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isolateLeftToRight } from '../../lib/bidi';
import { getReadingDatum } from '../../lib/conversion';
import { usesOldLettering, type CoordinateReading } from '../../lib/coordinates';
import { isOutsideDatumArea, type Datum } from '../../lib/geodesy';
import { OLD_REFERENCE_AGE_MS } from '../../lib/location/locationStatus';
import { Banner, OptionSheet } from '../../ui';
import { useCoordinateNames, useDatumList } from '../coordinates';
import { useFixAgeMs } from '../location/useFixAge';
import { useOldReferenceWarning } from '../location/useOldReferenceWarning';
import type { CoordinateInputState } from './useCoordinateInput';
import { useParseErrorMessage } from './useParseErrorMessage';

const MAX_SHOWN_REJECTIONS = 3;

function CompletionNotice({ reading }: { reading: CoordinateReading }): ReactElement {
  const { t } = useTranslation('coordinateInput');
  const title = isolateLeftToRight(reading.text);
  const prefix = reading.completedPrefix;
  const warning = useOldReferenceWarning(prefix, useFixAgeMs(OLD_REFERENCE_AGE_MS));
  if (warning !== null) return <Banner tone="warning" title={title} message={warning} />;
  return <Banner icon="crosshairs-gps" title={title} message={t('completed', { prefix })} />;
}

function DatumConflictNotice({ input, datumName }: { input: CoordinateInputState; datumName: string }): ReactElement {
  const { t } = useTranslation(['coordinateInput', 'coordinates']);
  const [isChoosing, setIsChoosing] = useState(false);
  const { getDatumName } = useCoordinateNames();
  const { options } = useDatumList(input.readings[0].position);
  const { namedDatum } = input;
  const isOffered = (datum: Datum): boolean =>
    namedDatum ? datum === namedDatum : datum.name === datumName || !datum.isBuiltIn;
  return (
    <>
      <Banner
        tone="warning"
        message={t('otherDatum', { datum: namedDatum ? getDatumName(namedDatum) : datumName })}
        action={{ label: t('chooseDatum'), onPress: () => setIsChoosing(true) }}
      />
      <OptionSheet
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t('inputDatum')}
        options={options.filter(({ value }) => isOffered(value))}
        value={input.datum}
        onChange={input.setDatum}
      />
    </>
  );
}

/** States whatever was assumed, skipped or is doubtful in reading the text. */
export function InputNotices({ input }: { input: CoordinateInputState }): ReactElement {
  const { t } = useTranslation(['coordinateInput', 'coordinates']);
  const names = useCoordinateNames();
  const getErrorMessage = useParseErrorMessage();
  const { text, reading, parseResult, conflictingDatumName } = input;
  const rejections = parseResult.error ? [] : parseResult.rejections;
  const datum = reading ? getReadingDatum(reading, input.datum) : input.datum;

  return (
    <>
      {conflictingDatumName && <DatumConflictNotice input={input} datumName={conflictingDatumName} />}
      {reading?.completedPrefix ? <CompletionNotice reading={reading} /> : null}
      {reading && isOutsideDatumArea(reading.position, datum) && (
        <Banner tone="warning" message={t('coordinates:outsideAreaNotice', { datum: names.getDatumName(datum) })} />
      )}
      {reading && usesOldLettering({ format: reading.format, datum }) && (
        <Banner message={t('coordinates:oldLettersNotice', { datum: datum.name })} />
      )}
      {rejections.slice(0, MAX_SHOWN_REJECTIONS).map(({ span, error }) => (
        <Banner
          key={span.start}
          tone="warning"
          title={t('rejected', { text: isolateLeftToRight(text.slice(span.start, span.end)) })}
          message={getErrorMessage(error)}
        />
      ))}
      {rejections.length > MAX_SHOWN_REJECTIONS && (
        <Banner tone="warning" message={t('moreRejected', { count: rejections.length - MAX_SHOWN_REJECTIONS })} />
      )}
    </>
  );
}
