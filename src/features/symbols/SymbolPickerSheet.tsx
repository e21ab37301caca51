import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getSymbol, SYMBOL_GROUPS, SYMBOLS, type SymbolDefinition } from '../../lib/symbols/catalog';
import { createSearch } from '../../lib/waypoints/search';
import { Chip, ChipRow, SearchField, Sheet, Text, type SheetVisibilityProps } from '../../ui';
import { SymbolGrid } from './SymbolGrid';
import { useRecentSymbolCodes } from './useRecentSymbolCodes';

type SymbolChoiceProps = { selectedCode: string; onPick: (code: string) => void };

const RECENT_SYMBOL_COUNT = 4;

export function SymbolPickerSheet({
  selectedCode,
  onPick,
  ...sheetProps
}: SheetVisibilityProps & SymbolChoiceProps): ReactElement {
  const { t } = useTranslation('symbols');

  function pickSymbol(code: string): void {
    sheetProps.onClose();
    onPick(code);
  }

  return (
    <Sheet title={t('title')} {...sheetProps}>
      <SymbolBrowser selectedCode={selectedCode} onPick={pickSymbol} />
    </Sheet>
  );
}

function listCodes(symbols: readonly SymbolDefinition[]): string[] {
  return symbols.map((symbol) => symbol.code);
}

function SymbolBrowser(choiceProps: SymbolChoiceProps): ReactElement {
  const { t } = useTranslation('symbols');
  const [query, setQuery] = useState('');
  const [selectedGroup, setSelectedGroup] = useState(getSymbol(choiceProps.selectedCode).group);
  const recentCodes = useRecentSymbolCodes(RECENT_SYMBOL_COUNT);
  const searchSymbols = useMemo(
    () => createSearch(SYMBOLS, ({ type, group }) => `${t(`types.${type}`)} ${t(`groups.${group}`)}`),
    [t],
  );
  const isSearching = query.trim() !== '';
  const symbols = isSearching ? searchSymbols(query) : SYMBOLS.filter(({ group }) => group === selectedGroup);

  return (
    <>
      <SearchField value={query} onChangeText={setQuery} placeholder={t('search')} />
      {!isSearching && recentCodes.length > 0 && (
        <>
          <Text variant="label" role="heading">
            {t('recent')}
          </Text>
          <SymbolGrid codes={recentCodes} {...choiceProps} />
        </>
      )}
      {!isSearching && (
        <ChipRow>
          {SYMBOL_GROUPS.map((group) => (
            <Chip
              key={group}
              label={t(`groups.${group}`)}
              isSelected={group === selectedGroup}
              onPress={() => setSelectedGroup(group)}
            />
          ))}
        </ChipRow>
      )}
      <SymbolGrid codes={listCodes(symbols)} {...choiceProps} />
      {symbols.length === 0 && (
        <Text color="textSecondary" align="center">
          {t('noMatch')}
        </Text>
      )}
    </>
  );
}
