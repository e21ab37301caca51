import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TextEdit } from '../../lib/textEditing';
import { createStyles, radii, TOUCH_TARGET } from '../../theme';
import { Icon, Text, Touchable, type IconName } from '../../ui';
import { DELETE_KEY, SPACE_KEY } from './keypadLayouts';

type KeypadKeyProps = { keyText: string; columnCount: number; onEdit: (edit: TextEdit) => void };

const KEY_ICONS: Record<string, IconName | undefined> = {
  [SPACE_KEY]: 'keyboard-space',
  [DELETE_KEY]: 'backspace-outline',
};

type KeyName = 'space' | 'delete' | 'degrees' | 'minutes' | 'seconds' | 'minus' | 'point' | 'comma';

const KEY_NAMES: Record<string, KeyName | undefined> = {
  [SPACE_KEY]: 'space',
  [DELETE_KEY]: 'delete',
  '°': 'degrees',
  '′': 'minutes',
  '″': 'seconds',
  '-': 'minus',
  '.': 'point',
  ',': 'comma',
};

export function KeypadKey({ keyText, columnCount, onEdit }: KeypadKeyProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('coordinateInput');
  const icon = KEY_ICONS[keyText];
  const name = KEY_NAMES[keyText];
  return (
    <Touchable
      accessibilityLabel={name ? t(`keys.${name}`) : keyText}
      onPress={() => onEdit(keyText === DELETE_KEY ? { type: 'deleteBackward' } : { type: 'insert', text: keyText })}
      style={[styles.key, { flex: columnCount }]}
    >
      <View style={[styles.cap, name !== undefined && styles.markCap]}>
        {icon ? (
          <Icon name={icon} color="primary" />
        ) : (
          <Text variant="coordinateMedium" color={name ? 'primary' : 'text'} maxFontSizeMultiplier={1.3}>
            {keyText}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, isNight }) => ({
  key: { minHeight: TOUCH_TARGET, borderRadius: radii.control },
  cap: {
    flex: 1,
    margin: 3,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
    borderColor: colors.outline,
    borderRadius: radii.small,
    borderWidth: 1,
  },
  markCap: {
    backgroundColor: colors.primaryContainer,
    borderColor: isNight ? colors.outline : colors.primaryContainer,
  },
}));
