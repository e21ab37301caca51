import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DisplayBearing } from '../../lib/bearing';
import { createLegForm } from '../../lib/deadReckoning/legForm';
import { computeEstimate, type Reckoning } from '../../lib/deadReckoning/reckoning';
import { useOpenTab } from '../../navigation/useOpenTab';
import { useServices } from '../../services/ServicesContext';
import { useSetting } from '../../store/StoresContext';
import { ActionSheet, Button, ButtonRow, Screen } from '../../ui';
import { usePlacePicker } from '../places/usePlacePicker';
import { useNewWaypointSheet } from '../waypoints/useNewWaypointSheet';
import { EstimateCard } from './EstimateCard';
import { LegList } from './LegList';
import { type LegEdit, LegSheet } from './LegSheet';
import { TallyPad } from './TallyPad';
import { TargetCard } from './TargetCard';
import { useReckoningActions } from './useReckoningActions';

export function ReckoningView({ reckoning }: { reckoning: Reckoning }): ReactElement {
  const { t } = useTranslation(['deadReckoning', 'common']);
  const { system } = useServices();
  const openTab = useOpenTab();
  const { setStart, startHere, setTarget, clearReckoning } = useReckoningActions();
  const { openNewWaypoint, newWaypointSheet } = useNewWaypointSheet();
  const startPicker = usePlacePicker({ title: t('changeStart'), onPick: setStart, onPickHere: startHere });
  const targetPicker = usePlacePicker({ title: t('target.title'), onPick: setTarget });
  const [legEdit, setLegEdit] = useState<LegEdit | null>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // A screen that locks in mid-leg loses taps.
  useFocusEffect(useCallback(() => system.keepScreenAwake(), [system]));

  const { start, legs, target } = reckoning;
  const estimate = useMemo(() => computeEstimate({ start, legs }), [start, legs]);
  const point = { position: estimate.position, precisionDigits: start.precisionDigits };
  const settingsLeg = {
    north: useSetting('northReference'),
    unit: useSetting('angleUnit'),
    paceCountPer100m: useSetting('paceCountPer100m'),
  };
  const currentLeg = legs.at(-1);
  const { north, unit, paceCountPer100m } = currentLeg ?? settingsLeg;

  /** A new leg keeps the north, unit and pace count of the one before it. */
  function openNewLeg(bearing?: DisplayBearing): void {
    const initialForm = {
      bearing: bearing?.digits ?? '',
      north: bearing?.north ?? north,
      unit: bearing?.unit ?? unit,
      paces: '',
      paceCountPer100m: String(paceCountPer100m),
    };
    setLegEdit({ index: legs.length, isNew: true, initialForm });
  }

  const footer = currentLeg ? (
    <TallyPad leg={currentLeg} legNumber={legs.length} onNewLeg={() => openNewLeg()} />
  ) : (
    <Button icon="compass-outline" label={t('firstLeg')} onPress={() => openNewLeg()} />
  );
  return (
    <Screen
      title={t('title')}
      actions={[{ icon: 'dots-vertical', label: t('common:moreActions'), onPress: () => setIsMenuOpen(true) }]}
      footer={footer}
    >
      <EstimateCard reckoning={reckoning} estimate={estimate} />
      {target && (
        <TargetCard
          origin={estimate.position}
          target={target}
          paceCountPer100m={paceCountPer100m}
          onWalk={openNewLeg}
        />
      )}
      <ButtonRow>
        <Button
          variant="tonal"
          icon="map-marker-plus-outline"
          label={t('common:save')}
          onPress={() => openNewWaypoint({ ...point, note: t('waypointNote') })}
        />
        <Button variant="tonal" icon="navigation-variant" label={t('navigate')} onPress={targetPicker.openPicker} />
      </ButtonRow>
      <LegList
        reckoning={reckoning}
        onPressStart={startPicker.openPicker}
        onPressLeg={(index) => setLegEdit({ index, isNew: false, initialForm: createLegForm(legs[index]) })}
      />
      <ActionSheet
        isVisible={isMenuOpen}
        title={t('title')}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          {
            icon: 'map-outline',
            label: t('showOnMap'),
            onPress: () => openTab('Map', { ...point, name: t('estimateMarker') }),
          },
          { icon: 'flag-outline', label: t('changeStart'), onPress: startPicker.openPicker },
          { icon: 'restart', label: t('clear'), isDestructive: true, onPress: clearReckoning },
        ]}
      />
      {legEdit && <LegSheet edit={legEdit} onClose={() => setLegEdit(null)} />}
      {startPicker.pickerSheets}
      {targetPicker.pickerSheets}
      {newWaypointSheet}
    </Screen>
  );
}
