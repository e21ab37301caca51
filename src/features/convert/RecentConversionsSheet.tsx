import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores } from '../../store/StoresContext';
import { Button, EmptyState, Sheet, useConfirm, useSnackbar, type SheetVisibilityProps } from '../../ui';
import type { KnownCoordinate } from '../coordinateInput';
import { SuggestionList } from './SuggestionList';
import { useRecentConversions } from './useRecentConversions';

type RecentConversionsSheetProps = SheetVisibilityProps & { onSelect: (coordinate: KnownCoordinate) => void };

export function RecentConversionsSheet({ onSelect, ...sheetProps }: RecentConversionsSheetProps): ReactElement {
  const { t } = useTranslation(['convert', 'common']);
  const { conversions } = useStores();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const suggestions = useRecentConversions();

  async function clearConversions(): Promise<void> {
    if (!(await confirm({ title: t('clearRecentTitle'), confirmLabel: t('common:clear'), isDestructive: true })))
      return;
    await conversions
      .getState()
      .clearConversions()
      .catch(() => showSnackbar({ message: t('common:actionFailed'), tone: 'error' }));
  }

  function selectCoordinate(coordinate: KnownCoordinate): void {
    sheetProps.onClose();
    onSelect(coordinate);
  }

  return (
    <Sheet title={t('recent')} {...sheetProps}>
      {suggestions.length === 0 ? (
        <EmptyState icon="history" title={t('noRecentTitle')} message={t('noRecentMessage')} />
      ) : (
        <>
          <SuggestionList suggestions={suggestions} onSelect={selectCoordinate} />
          <Button variant="text" icon="delete-outline" label={t('clearRecent')} onPress={clearConversions} />
        </>
      )}
    </Sheet>
  );
}
