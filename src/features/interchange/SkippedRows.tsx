import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinCaption } from '../../i18n/coordinateNames';
import type { ImportFormat, SkippedRow } from '../../lib/interchange';
import { ListRow, RowGroup, SectionHeader, Text } from '../../ui';
import { useParseErrorMessage } from '../coordinateInput/useParseErrorMessage';

const INITIAL_ROW_COUNT = 5;
const ROWS_PER_PAGE = 50;

export function SkippedRows({
  rows,
  format,
}: {
  rows: readonly SkippedRow[];
  format: ImportFormat;
}): ReactElement | null {
  const { t } = useTranslation('interchange');
  const getParseErrorMessage = useParseErrorMessage();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  if (rows.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('import.skipped')} detail={String(rows.length)} />
      <RowGroup>
        {rows.slice(0, visibleCount).map(({ rowNumber, name, reason, text, parseError }, index) => (
          <ListRow
            key={index}
            title={joinCaption(t(`import.row.${format}`, { number: rowNumber }), name)}
            subtitle={
              <>
                <Text variant="caption" color="warning">
                  {parseError ? getParseErrorMessage(parseError) : t(`skipReasons.${reason}`)}
                </Text>
                {text ? (
                  <Text variant="coordinateSmall" color="textSecondary">
                    {text}
                  </Text>
                ) : null}
              </>
            }
          />
        ))}
        {rows.length > visibleCount && (
          <ListRow
            icon="chevron-down"
            title={t('import.showMore')}
            onPress={() => setVisibleCount(visibleCount + ROWS_PER_PAGE)}
          />
        )}
      </RowGroup>
    </>
  );
}
