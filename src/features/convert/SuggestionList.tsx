import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spellCoordinate } from '../../lib/coordinates';
import { iconSizes, spacing } from '../../theme';
import { Icon, RowGroup, Text, Touchable } from '../../ui';
import type { KnownCoordinate } from '../coordinateInput';
import type { CoordinateSuggestion } from './useRecentConversions';

type SuggestionListProps = { suggestions: CoordinateSuggestion[]; onSelect: (coordinate: KnownCoordinate) => void };

export function SuggestionList({ suggestions, onSelect }: SuggestionListProps): ReactElement {
  return (
    <RowGroup>
      {suggestions.map(({ caption, ...coordinate }, index) => (
        <Touchable
          key={index}
          accessibilityLabel={`${spellCoordinate(coordinate.text)}, ${caption}`}
          onPress={() => onSelect(coordinate)}
          style={styles.row}
        >
          <View style={styles.text}>
            <Text variant="label">{caption}</Text>
            <Text variant="coordinate">{coordinate.text}</Text>
          </View>
          <Icon name="chevron-right" size={iconSizes.medium} color="textSecondary" />
        </Touchable>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
