import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';

import { joinCaption } from '../../i18n/coordinateNames';
import { MIN_STOP_COUNT } from '../../lib/routes';
import { spacing } from '../../theme';
import { ActionSheet, Banner, Text, type SheetAction } from '../../ui';
import { useFormatters } from '../units/useFormatters';
import { NameField } from '../waypoints/NameField';
import { RouteMapCard } from './RouteMapCard';
import { StopRow } from './StopRow';
import { useFlatMeasurement } from './useRoute';
import type { RouteEditor } from './useRouteEditor';

const MAP_HEIGHT = 180;

/** The scrolling content of the editor. `addButtons` follow the last stop. */
export function StopListView({ editor, addButtons }: { editor: RouteEditor; addButtons: ReactElement }): ReactElement {
  const { t } = useTranslation(['routes', 'common']);
  const { formatDistance } = useFormatters();
  const { stops, moveStop, removeStop, addWaypoints } = editor;
  const { legs, distanceM } = useFlatMeasurement(stops);
  const [menu, setMenu] = useState({ isVisible: false, title: '', actions: [] as SheetAction[] });

  function openMenu(index: number): void {
    const { waypoint } = stops[index];
    const isLast = index === stops.length - 1;
    const actions: (SheetAction | false)[] = [
      index > 0 && { label: t('editor.moveUp'), icon: 'arrow-up', onPress: () => moveStop(index, index - 1) },
      !isLast && { label: t('editor.moveDown'), icon: 'arrow-down', onPress: () => moveStop(index, index + 1) },
      !isLast && { label: t('editor.addAgain'), icon: 'repeat', onPress: () => addWaypoints([waypoint]) },
      {
        label: t('common:remove'),
        icon: 'minus-circle-outline',
        isDestructive: true,
        onPress: () => removeStop(index),
      },
    ];
    setMenu({ isVisible: true, title: waypoint.name, actions: actions.filter((action) => action !== false) });
  }

  return (
    <>
      <ReorderableList
        data={stops}
        keyExtractor={(stop) => stop.key}
        renderItem={({ item, index }) => (
          <StopRow stop={item} stopIndex={index} leg={legs[index - 1]} onPress={() => openMenu(index)} />
        )}
        onReorder={({ from, to }) => moveStop(from, to)}
        shouldUpdateActiveItem
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <NameField name={editor.name} error={editor.nameError} onChange={editor.setName} />
            {stops.length > 0 && <RouteMapCard stops={stops} height={MAP_HEIGHT} />}
            {stops.length < MIN_STOP_COUNT ? (
              <Banner message={t('editor.hint')} />
            ) : (
              <Text variant="bodyStrong">
                {joinCaption(formatDistance(distanceM).text, t('legCount', { count: legs.length }))}
              </Text>
            )}
          </View>
        }
        ListFooterComponent={addButtons}
      />
      <ActionSheet {...menu} onClose={() => setMenu((openedMenu) => ({ ...openedMenu, isVisible: false }))} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.sm },
});
