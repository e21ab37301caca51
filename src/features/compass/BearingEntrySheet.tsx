import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type BearingFrame, UNITS_PER_TURN } from '../../lib/bearing';
import { createLockedBearing, isBearingInRange, type LockedBearing } from '../../lib/compass/bearingLock';
import { parseDecimal } from '../../lib/units';
import { Button, Sheet } from '../../ui';
import { NumberField } from '../coordinateInput';

type BearingEntrySheetProps = {
  frame: BearingFrame;
  onLock: (lockedBearing: LockedBearing) => void;
  onClose: () => void;
};

export function BearingEntrySheet({ frame, onLock, onClose }: BearingEntrySheetProps): ReactElement {
  const { t } = useTranslation(['compass', 'units']);
  const [text, setText] = useState('');
  const [isRefused, setIsRefused] = useState(false);
  // The first fix changes the frame's north, which must not change the meaning of a bearing being typed.
  const [{ north, unit }] = useState(frame);

  function changeText(newText: string): void {
    setText(newText);
    setIsRefused(false);
  }

  function submitBearing(): void {
    const value = parseDecimal(text);
    if (value === null || !isBearingInRange(value, unit)) setIsRefused(true);
    else onLock(createLockedBearing({ value, unit, north }));
  }

  return (
    <Sheet
      isVisible
      title={t('lock.enter')}
      onClose={onClose}
      footer={<Button icon="lock-outline" label={t('lock.lock')} onPress={submitBearing} />}
    >
      <NumberField
        label={t('lock.bearing')}
        value={text}
        onSubmitEditing={submitBearing}
        onChangeText={changeText}
        unit={`${unit === 'mil' ? t('units:unit.mil') : '°'} ${t(`units:north.${north}`)}`}
        allowsDecimal={unit === 'deg'}
        error={isRefused ? t('lock.invalid', { maximum: UNITS_PER_TURN[unit] }) : undefined}
      />
    </Sheet>
  );
}
