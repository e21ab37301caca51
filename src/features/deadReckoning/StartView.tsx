import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, RowGroup, Screen } from '../../ui';
import { PlaceSourceButtons } from '../places/PlaceSourceButtons';
import { usePlacePicker } from '../places/usePlacePicker';
import { PaceCountRow } from './PaceCountRow';
import { useReckoningActions } from './useReckoningActions';

export function StartView(): ReactElement {
  const { t } = useTranslation('deadReckoning');
  const { setStart, startHere } = useReckoningActions();
  const { sourceActions, pickerSheets } = usePlacePicker({
    title: t('start'),
    onPick: setStart,
    onPickHere: startHere,
  });
  return (
    <Screen title={t('title')}>
      <EmptyState icon="shoe-print" title={t('empty.title')} message={t('empty.message')}>
        <PlaceSourceButtons actions={sourceActions} />
      </EmptyState>
      <RowGroup>
        <PaceCountRow />
      </RowGroup>
      {pickerSheets}
    </Screen>
  );
}
