import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MORE_SECTIONS } from '../features/more/moreSections';
import { ListRow, RowGroup, Screen, SectionHeader } from '../ui';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation('shell');
  const navigation = useNavigation();
  return (
    <Screen title={t('tabs.More')}>
      {MORE_SECTIONS.map((section) => (
        <View key={section.key}>
          <SectionHeader title={t(`more.sections.${section.key}`)} />
          <RowGroup>
            {section.rows.map(({ key, icon, route }) => (
              <ListRow
                key={key}
                icon={icon}
                title={t(`more.${key}.title`)}
                subtitle={t(`more.${key}.summary`)}
                hasChevron
                onPress={() => navigation.dispatch(CommonActions.navigate(route))}
              />
            ))}
          </RowGroup>
        </View>
      ))}
    </Screen>
  );
}
