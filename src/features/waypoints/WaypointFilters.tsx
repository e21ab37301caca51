import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Chip, SearchField } from '../../ui';
import { LayerChips } from './LayerChips';

type WaypointFiltersProps = { query: string; onChangeQuery: (query: string) => void };

export function WaypointFilters({ query, onChangeQuery }: WaypointFiltersProps): ReactElement {
  const { t } = useTranslation('waypoints');
  const navigation = useNavigation();
  return (
    <View style={styles.filters}>
      <View style={styles.search}>
        <SearchField value={query} onChangeText={onChangeQuery} placeholder={t('list.search')} />
      </View>
      {query.trim() === '' && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
          <LayerChips />
          <Chip icon="layers-edit" label={t('layer.title')} onPress={() => navigation.navigate('WaypointLayers')} />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.md, paddingBottom: spacing.sm },
  search: { paddingHorizontal: spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
