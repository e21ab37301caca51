import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, iconSizes, radii, spacing } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

type SearchFieldProps = { value: string; onChangeText: (text: string) => void; placeholder: string };

export function SearchField({ value, onChangeText, placeholder }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('common');
  return (
    <View style={styles.frame}>
      <Icon name="magnify" color="textSecondary" />
      <TextInput
        role="searchbox"
        accessibilityLabel={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('clear')}
          size={iconSizes.medium}
          color="textSecondary"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  input: { paddingStart: spacing.sm },
}));
