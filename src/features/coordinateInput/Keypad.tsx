import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TextEdit } from '../../lib/textEditing';
import { createStyles, leftToRight, spacing, TOUCH_TARGET } from '../../theme';
import { Button, IconButton } from '../../ui';
import { KeypadKey } from './KeypadKey';
import { DELETE_KEY, SPACE_KEY, type KeypadLayout } from './keypadLayouts';

export type KeypadOptions = {
  digitLayout: KeypadLayout;
  letterLayout?: KeypadLayout;
  /** Adds a button that changes to the system keyboard. */
  onUseSystemKeyboard?: () => void;
};

type KeypadProps = KeypadOptions & { onEdit: (edit: TextEdit) => void; onDone: () => void };

export function Keypad({ digitLayout, letterLayout, onUseSystemKeyboard, onEdit, onDone }: KeypadProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['coordinateInput', 'common']);
  const [showsLetters, setShowsLetters] = useState(false);
  const layout = showsLetters && letterLayout ? letterLayout : digitLayout;
  const rowCount = Math.max(digitLayout.length, letterLayout?.length ?? 0);

  function getColumnCount(keyText: string, row: readonly string[]): number {
    return row.includes(SPACE_KEY) && (keyText === SPACE_KEY || keyText === DELETE_KEY) ? 2 : 1;
  }

  return (
    <View testID="keypad" style={styles.keypad}>
      <View style={styles.row}>
        {letterLayout && (
          <IconButton
            variant="tonal"
            icon={showsLetters ? 'numeric' : 'alphabetical-variant'}
            size={32}
            label={t(showsLetters ? 'keys.digits' : 'keys.letters')}
            onPress={() => setShowsLetters(!showsLetters)}
            style={styles.pageButton}
          />
        )}
        <IconButton
          icon="arrow-left-thin"
          label={t('keys.cursorLeft')}
          onPress={() => onEdit({ type: 'moveCursor', step: -1 })}
        />
        <IconButton
          icon="arrow-right-thin"
          label={t('keys.cursorRight')}
          onPress={() => onEdit({ type: 'moveCursor', step: 1 })}
        />
        {onUseSystemKeyboard && (
          <IconButton icon="keyboard-outline" label={t('useSystemKeyboard')} onPress={onUseSystemKeyboard} />
        )}
        <Button variant="text" isCompact label={t('common:done')} onPress={onDone} style={styles.doneButton} />
      </View>
      <View style={{ height: rowCount * TOUCH_TARGET }}>
        {layout.map((row) => (
          <View key={row[0]} style={[styles.row, styles.keyRow]}>
            {row.map((keyText) => (
              <KeypadKey key={keyText} keyText={keyText} columnCount={getColumnCount(keyText, row)} onEdit={onEdit} />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  keypad: {
    ...leftToRight,
    gap: 2,
    padding: spacing.xs,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderTopWidth: 1,
  },
  row: { flexDirection: 'row' },
  keyRow: { flex: 1 },
  pageButton: { width: 72, marginHorizontal: 3 },
  doneButton: { flexShrink: 1, marginStart: 'auto' },
}));
