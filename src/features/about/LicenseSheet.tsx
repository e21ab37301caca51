import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { leftToRight } from '../../theme';
import { Sheet, Text } from '../../ui';
import { LICENSE_CATALOG, type LicensedComponent } from './licenseCatalog';

type LicenseSheetProps = { component: LicensedComponent; isVisible: boolean; onClose: () => void };

export function LicenseSheet({ component, isVisible, onClose }: LicenseSheetProps): ReactElement {
  const { t } = useTranslation(['about', 'common']);
  const text = LICENSE_CATALOG.texts[component.textIndex];
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={component.name}
      headerAction={{ label: t('common:done'), onPress: onClose }}
    >
      <Text variant="label">{component.license}</Text>
      {text ? (
        <Text variant="caption" style={leftToRight}>
          {text}
        </Text>
      ) : (
        <Text>{t('licenses.noText')}</Text>
      )}
    </Sheet>
  );
}
