import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Waypoint, WaypointChanges } from '../../lib/waypoints';
import { navigationRef } from '../../navigation/navigationRef';
import { useStores } from '../../store/StoresContext';
import { Button, Sheet, useSnackbar } from '../../ui';
import { ClassificationFields } from './ClassificationFields';
import { NameField } from './NameField';
import { RangeCaption } from './RangeCaption';
import { useConfirmDiscard } from './useConfirmDiscard';
import { useWaypointForm } from './useWaypointForm';
import { WaypointGrid } from './WaypointGrid';

export type NewWaypointRequest = {
  draft: WaypointChanges & Pick<Waypoint, 'position'>;
  onSaved?: (waypoint: Waypoint) => void;
};

/** Open while mounted. */
export function NewWaypointSheet({
  draft,
  onSaved,
  onClose,
}: NewWaypointRequest & { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['waypoints', 'common']);
  const { waypoints } = useStores();
  const showSnackbar = useSnackbar();
  const confirmDiscard = useConfirmDiscard();
  const form = useWaypointForm(draft);

  async function saveWaypoint(): Promise<void> {
    if (!form.validate()) return;
    const waypoint = await form.save(() => waypoints.getState().createWaypoint({ ...draft, ...form.values }));
    if (!waypoint) return;
    onClose();
    showSnackbar({
      message: t('savedNamed', { name: waypoint.name }),
      action: {
        label: t('common:edit'),
        // The calling screen may have closed by the time of the press.
        onPress: () => navigationRef.navigate('WaypointEditor', { waypointId: waypoint.id }),
      },
    });
    onSaved?.(waypoint);
  }

  async function requestClose(): Promise<void> {
    if (!form.isEdited || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      isVisible
      title={t('newWaypoint')}
      onClose={requestClose}
      footer={<Button label={t('common:save')} isLoading={form.isSaving} onPress={saveWaypoint} />}
    >
      <View>
        <WaypointGrid waypoint={{ ...draft, precisionDigits: draft.precisionDigits ?? 5 }} size="medium" />
        <RangeCaption position={draft.position} />
      </View>
      <NameField name={form.values.name} error={form.errors.name} onChange={(name) => form.changeValues({ name })} />
      <ClassificationFields form={form} />
    </Sheet>
  );
}
