import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, SectionHeader } from '../../ui';
import { useQrActions } from '../qr/useQrActions';

export function QrSection(): ReactElement {
  const { t } = useTranslation('qr');
  const { qrActions, qrPickerSheet } = useQrActions();
  return (
    <>
      <SectionHeader title={t('title')} />
      <RowGroup>
        {qrActions.map(({ icon, label, description, onPress }) => (
          <ListRow key={label} hasChevron icon={icon} title={label} subtitle={description} onPress={onPress} />
        ))}
      </RowGroup>
      {qrPickerSheet}
    </>
  );
}
