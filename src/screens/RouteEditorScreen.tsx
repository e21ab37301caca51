import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRecord } from '../features/errors/MissingRecord';
import { AddStopButtons } from '../features/routes/AddStopButtons';
import { StopListView } from '../features/routes/StopListView';
import { StopMapPicker } from '../features/routes/StopMapPicker';
import { useRouteEditor } from '../features/routes/useRouteEditor';
import { WaypointPickerSheet } from '../features/waypoints/WaypointPickerSheet';
import { MIN_STOP_COUNT } from '../lib/routes';
import { useRouteParams } from '../navigation/useRouteParams';
import { useStores } from '../store/StoresContext';
import { Button, Screen } from '../ui';

export function RouteEditorScreen(): ReactElement {
  const { t } = useTranslation(['routes', 'common']);
  const { routeId, waypointIds } = useRouteParams<'RouteEditor'>();
  const { routes } = useStores();
  const [route] = useState(() => routes.getState().routes.find(({ id }) => id === routeId));
  const editor = useRouteEditor(route, waypointIds);
  const [picker, setPicker] = useState<'list' | 'map' | null>(null);
  const closePicker = (): void => setPicker(null);

  if (routeId && !route) return <MissingRecord kind="route" />;
  if (picker === 'map') return <StopMapPicker stopList={editor} onClose={closePicker} />;
  return (
    <Screen
      title={t(route ? 'editRoute' : 'newRoute')}
      isScrollable={false}
      isPadded={false}
      actions={
        editor.stops.length >= MIN_STOP_COUNT
          ? [{ icon: 'swap-vertical', label: t('reverse'), onPress: editor.reverse }]
          : []
      }
      footer={<Button label={t('common:save')} isLoading={editor.isSaving} onPress={editor.saveRoute} />}
    >
      <StopListView
        editor={editor}
        addButtons={
          <AddStopButtons
            addDrafts={editor.addDrafts}
            onOpenList={() => setPicker('list')}
            onOpenMap={() => setPicker('map')}
          />
        }
      />
      <WaypointPickerSheet
        isMultiple
        isVisible={picker === 'list'}
        title={t('addWaypoints')}
        onPick={editor.addWaypoints}
        onClose={closePicker}
      />
    </Screen>
  );
}
