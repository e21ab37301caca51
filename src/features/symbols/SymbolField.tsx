import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { GENERIC_SYMBOL_CODE, getSymbol } from '../../lib/symbols/catalog';
import { createStyles, radii, spacing, TOUCH_TARGET } from '../../theme';
import { Icon, Row, Text, Touchable } from '../../ui';
import { SymbolPickerSheet } from './SymbolPickerSheet';
import { useRecentSymbolCodes } from './useRecentSymbolCodes';
import { useSymbolName } from './useSymbolName';
import { WaypointSymbol } from './WaypointSymbol';

type SymbolFieldProps = { code: string; onChange: (code: string) => void };

/** Fill the row until the user has enough recent symbols. */
const SUGGESTED_CODES = [GENERIC_SYMBOL_CODE, 'flag', 'camp', 'hazard', 'friendly-unit', 'hostile-unit'];

/** A row of recent symbols, one tap each, and a button for the whole catalogue. */
export function SymbolField({ code, onChange }: SymbolFieldProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('symbols');
  const getSymbolName = useSymbolName();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const recentCodes = useRecentSymbolCodes(SUGGESTED_CODES.length);
  const { width } = useWindowDimensions();

  const symbolCount = Math.floor((width - 2 * spacing.lg + spacing.sm) / (TOUCH_TARGET + spacing.sm)) - 1;
  const selectedCode = getSymbol(code).code;
  const offeredCodes = [...new Set([...recentCodes, ...SUGGESTED_CODES])].slice(0, symbolCount);
  const codes = offeredCodes.includes(selectedCode) ? offeredCodes : [selectedCode, ...offeredCodes.slice(0, -1)];

  return (
    <View style={styles.field}>
      <Row style={styles.heading}>
        <Text variant="label">{t('title')}</Text>
        <Text variant="caption" color="textSecondary">
          {getSymbolName(code)}
        </Text>
      </Row>
      <Row gap={spacing.sm}>
        {codes.map((offeredCode) => (
          <Touchable
            key={offeredCode}
            accessibilityLabel={getSymbolName(offeredCode)}
            aria-selected={offeredCode === selectedCode}
            onPress={() => onChange(offeredCode)}
            style={[styles.button, offeredCode === selectedCode && styles.selected]}
          >
            <WaypointSymbol code={offeredCode} />
          </Touchable>
        ))}
        <Touchable accessibilityLabel={t('more')} onPress={() => setIsPickerVisible(true)} style={styles.button}>
          <Icon name="dots-horizontal" color="primary" />
        </Touchable>
      </Row>
      <SymbolPickerSheet
        isVisible={isPickerVisible}
        selectedCode={selectedCode}
        onPick={onChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  heading: { justifyContent: 'space-between' },
  button: {
    flex: 1,
    height: TOUCH_TARGET + spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  selected: { backgroundColor: colors.primaryContainer, borderColor: colors.primary, borderWidth: 2 },
}));
