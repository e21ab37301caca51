import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ConversionRow } from '../../lib/conversion';
import { spellCoordinate, type FormatOptions } from '../../lib/coordinates';
import { iconSizes, spacing } from '../../theme';
import { FieldMessage, IconButton, Text } from '../../ui';

export type ResultActions = { onCopy: (options: FormatOptions) => void; onShare: (options: FormatOptions) => void };

type ConversionRowViewProps = ResultActions & { row: ConversionRow; label: string; caption?: string };

export function ConversionRowView({ row, label, caption, onCopy, onShare }: ConversionRowViewProps): ReactElement {
  const { t } = useTranslation(['convert', 'coordinates']);
  const iconProps = { size: iconSizes.medium, color: 'textSecondary' } as const;
  return (
    <View style={styles.row}>
      <View accessible style={styles.text}>
        <Text variant="label">{label}</Text>
        {row.text === null ? (
          <Text color="textSecondary">{t('coordinates:outsideGrid')}</Text>
        ) : (
          <Text variant="coordinate" accessibilityLabel={spellCoordinate(row.text)}>
            {row.text}
          </Text>
        )}
        {row.text !== null && <FieldMessage hint={caption} />}
        {row.isOutsideDatumArea && <FieldMessage error={t('coordinates:outsideArea')} />}
      </View>
      {row.text !== null && (
        <>
          <IconButton
            icon="content-copy"
            label={t('copyRow', { name: label })}
            onPress={() => onCopy(row.options)}
            {...iconProps}
          />
          <IconButton
            icon="share-variant-outline"
            label={t('shareRow', { name: label })}
            onPress={() => onShare(row.options)}
            {...iconProps}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingStart: spacing.lg },
  text: { flex: 1, paddingVertical: 10 },
});
