import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppTheme } from '../../theme';
import { type IconButtonProps, useConfirm } from '../../ui';
import { useIsCameraActive } from './useIsCameraActive';

export type Torch = {
  isOn: boolean;
  /** For a header action or an `IconButton`. */
  action: Pick<IconButtonProps, 'icon' | 'label' | 'onPress' | 'isSelected'>;
};

/**
 * The torch lights only on a press, which night mode confirms first. It switches off whenever the
 * camera stops (`isCameraOn` is false, or the screen is hidden), so that it never comes back by itself.
 */
export function useTorch(isCameraOn = true): Torch {
  const { t } = useTranslation('camera');
  const confirm = useConfirm();
  const { isNight } = useAppTheme();
  const isAvailable = useIsCameraActive() && isCameraOn;
  const [isOn, setIsOn] = useState(false);
  if (isOn && !isAvailable) setIsOn(false);

  async function toggleTorch(): Promise<void> {
    if (isOn || !isNight) return setIsOn(!isOn);
    setIsOn(
      await confirm({ title: t('torchNightTitle'), message: t('torchNightMessage'), confirmLabel: t('torchOn') }),
    );
  }

  const label = t(isOn ? 'torchOff' : 'torchOn');
  return { isOn, action: { icon: 'flashlight', label, isSelected: isOn, onPress: () => void toggleTorch() } };
}
