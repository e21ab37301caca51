import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetVisibilityProps } from '../../ui';
import { useQrActions } from './useQrActions';

export function QrMenu(sheetProps: SheetVisibilityProps): ReactElement {
  const { t } = useTranslation('qr');
  const { qrActions, qrPickerSheet } = useQrActions();
  return (
    <>
      <ActionSheet title={t('title')} actions={qrActions} {...sheetProps} />
      {qrPickerSheet}
    </>
  );
}
