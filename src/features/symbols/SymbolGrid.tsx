import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { getSymbol } from '../../lib/symbols/catalog';
import { createStyles, radii, spacing } from '../../theme';
import { Text, Touchable } from '../../ui';
import { useSymbolName } from './useSymbolName';
import { WaypointSymbol } from './WaypointSymbol';

type SymbolGridProps = { codes: readonly string[]; selectedCode: string; onPick: (code: string) => void };

/** At the default text size; fits the longest one-word name. */
const MIN_TILE_WIDTH = 88;

export function SymbolGrid({ codes, selectedCode, onPick }: SymbolGridProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('symbols');
  const getSymbolName = useSymbolName();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.max(2, Math.floor((width - 2 * spacing.lg) / (MIN_TILE_WIDTH * Math.max(1, fontScale))));

  /** An empty frame has only its affiliation. */
  function getCaption(code: string): string {
    const { type, group } = getSymbol(code);
    return type === 'unit' ? t(`groups.${group}`) : t(`types.${type}`);
  }

  return (
    <View style={styles.grid}>
      {codes.map((code) => (
        <Touchable
          key={code}
          accessibilityLabel={getSymbolName(code)}
          aria-selected={code === selectedCode}
          onPress={() => onPick(code)}
          style={[styles.tile, { width: `${100 / columnCount}%` }, code === selectedCode && styles.selected]}
        >
          <WaypointSymbol code={code} size={44} />
          <Text variant="caption" align="center">
            {getCaption(code)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderColor: colors.transparent,
    borderRadius: radii.control,
    borderWidth: 2,
  },
  selected: { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
}));
