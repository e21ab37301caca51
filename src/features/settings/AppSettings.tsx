import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_NAMES, LANGUAGES, type NightMode, type Settings } from '../../lib/settings';
import { useSetting } from '../../store/StoresContext';
import { ListRow, OptionRow, RowGroup } from '../../ui';
import { useUpdateSettings } from './useUpdateSettings';

export function AppSettings(): ReactElement {
  const { t } = useTranslation(['settings', 'about']);
  const navigation = useNavigation();
  const updateSettings = useUpdateSettings();
  return (
    <RowGroup>
      <OptionRow<NightMode>
        icon="weather-night"
        title={t('nightMode.title')}
        options={[
          { value: 'off', label: t('nightMode.off'), description: t('nightMode.followsSystem') },
          { value: 'red', label: t('nightMode.red') },
          { value: 'green', label: t('nightMode.green') },
        ]}
        value={useSetting('nightMode')}
        onChange={(nightMode) => updateSettings({ nightMode })}
      />
      <OptionRow<Settings['language']>
        icon="translate"
        title={t('language.title')}
        options={[
          { value: 'system', label: t('language.system') },
          ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
        ]}
        value={useSetting('language')}
        onChange={(language) => updateSettings({ language })}
      />
      <ListRow
        hasChevron
        icon="information-outline"
        title={t('about:title')}
        subtitle={t('aboutSummary')}
        onPress={() => navigation.navigate('About')}
      />
    </RowGroup>
  );
}
