import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getReadingDatum } from '../../lib/conversion';
import { usesOldLettering } from '../../lib/coordinates';
import { isOutsideDatumArea } from '../../lib/geodesy';
import { Banner, OptionSheet } from '../../ui';
import { useCoordinateNames, useDatumList } from '../coordinates';
import type { CoordinateInputState } from './useCoordinateInput';
import { useParseErrorMessage } from './useParseErrorMessage';

const MAX_SHOWN_REJECTIONS = 3;

function DatumConflictNotice({ input, datumName }: { input: CoordinateInputState; datumName: string }): ReactElement {
  const { t } = useTranslation(['coordinateInput', 'coordinates']);
  const [isChoosing, setIsChoosing] = useState(false);
  const { options } = useDatumList(input.readings[0].position);
  return (
    <>
      <Banner
        tone="warning"
        message={t('otherDatum', { datum: datumName })}
        action={{ label: t('chooseDatum'), onPress: () => setIsChoosing(true) }}
      />
      <OptionSheet
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t('inputDatum')}
        options={options.filter(({ value }) => value.name === datumName || !value.isBuiltIn)}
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
      {reading?.completedPrefix ? (
        <Banner
          icon="crosshairs-gps"
          title={`\u2066${reading.text}\u2069`}
          message={t('completed', { prefix: reading.completedPrefix })}
        />
      ) : null}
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
          title={t('rejected', { text: `\u2066${text.slice(span.start, span.end)}\u2069` })}
          message={getErrorMessage(error)}
        />
      ))}
      {rejections.length > MAX_SHOWN_REJECTIONS && (
        <Banner tone="warning" message={t('moreRejected', { count: rejections.length - MAX_SHOWN_REJECTIONS })} />
      )}
    </>
  );
}
