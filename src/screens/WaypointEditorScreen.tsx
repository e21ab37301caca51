import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRecord } from '../features/errors/MissingRecord';
import { PhotoCapture } from '../features/photos/PhotoCapture';
import { PhotoField } from '../features/photos/PhotoField';
import { ClassificationFields } from '../features/waypoints/ClassificationFields';
import { NameField } from '../features/waypoints/NameField';
import { PositionFields } from '../features/waypoints/PositionFields';
import { useWaypointEditor } from '../features/waypoints/useWaypointEditor';
import { useRouteParams } from '../navigation/useRouteParams';
import { useStores } from '../store/StoresContext';
import { Button, Screen, TextField } from '../ui';

export function WaypointEditorScreen(): ReactElement {
  const { t } = useTranslation(['waypoints', 'common']);
  const { waypointId, folderId } = useRouteParams<'WaypointEditor'>();
  const { waypoints } = useStores();
  const [waypoint] = useState(() => (waypointId ? waypoints.getState().waypointsById.get(waypointId) : undefined));
  const { form, positionField, photoEditor, saveWaypoint } = useWaypointEditor(waypoint, folderId);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const { values, errors, changeValues } = form;

  if (waypointId && !waypoint) return <MissingRecord kind="waypoint" />;
  if (isCameraOpen) return <PhotoCapture onCapture={photoEditor.addCapture} onClose={() => setIsCameraOpen(false)} />;
  return (
    <Screen
      title={t(waypoint ? 'editWaypoint' : 'newWaypoint')}
      footer={
        <Button label={t('common:save')} isLoading={form.isSaving || photoEditor.isImporting} onPress={saveWaypoint} />
      }
    >
      <NameField name={values.name} error={errors.name} onChange={(name) => changeValues({ name })} />
      <PositionFields field={positionField} storedPosition={waypoint?.position} isSubmitted={form.isSubmitted} />
      <ClassificationFields form={form} />
      <TextField
        multiline
        label={t('note')}
        value={values.note}
        error={errors.note}
        onChangeText={(note) => changeValues({ note })}
      />
      <PhotoField editor={photoEditor} onOpenCamera={() => setIsCameraOpen(true)} />
    </Screen>
  );
}
