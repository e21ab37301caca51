import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LICENSE_CATALOG, type LicensedComponent } from '../features/about/licenseCatalog';
import { LicenseSheet } from '../features/about/LicenseSheet';
import { spacing } from '../theme';
import { EmptyState, ListRow, RowGroupItem, Screen, SearchField } from '../ui';

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation(['about', 'common']);
  const [query, setQuery] = useState('');
  // The selection outlives the sheet's visibility, so that the text stays while the sheet closes.
  const [selectedComponent, setSelectedComponent] = useState(LICENSE_CATALOG.components[0]);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const normalizedQuery = query.trim().toLowerCase();
  const components = LICENSE_CATALOG.components.filter(({ name }) => name.toLowerCase().includes(normalizedQuery));

  function showLicense(component: LicensedComponent): void {
    setSelectedComponent(component);
    setIsSheetVisible(true);
  }

  return (
    <Screen title={t('licenses.title')} isScrollable={false}>
      <SearchField value={query} onChangeText={setQuery} placeholder={t('common:search')} />
      {components.length === 0 ? (
        <EmptyState
          icon="magnify"
          title={t('licenses.noMatch')}
          action={{ label: t('common:clear'), onPress: () => setQuery('') }}
        />
      ) : (
        <FlashList
          data={components}
          keyExtractor={(component) => component.name}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          renderItem={({ item, index }) => (
            <RowGroupItem isFirst={index === 0} isLast={index === components.length - 1}>
              <ListRow title={item.name} subtitle={item.license} hasChevron onPress={() => showLicense(item)} />
            </RowGroupItem>
          )}
        />
      )}
      <LicenseSheet component={selectedComponent} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: spacing.lg } });
