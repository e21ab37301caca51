import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { getQrSymbolLayout } from '../../lib/qr/symbolLayout';
import { useServices } from '../../services/ServicesContext';
import { createStyles, iconSizes, radii, spacing, useAppTheme } from '../../theme';
import { Icon, Text, Touchable } from '../../ui';

const MAX_SIZE = 420;

/** Fills the width of a padded screen. In night mode it stays covered until it is tapped. */
export function QrCode({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('qr');
  const { system } = useServices();
  const { colors, isNight } = useAppTheme();
  const size = Math.min(useWindowDimensions().width - 2 * spacing.lg, MAX_SIZE);
  const [isUncovered, setIsUncovered] = useState(false);
  const isCovered = isNight && !isUncovered;
  useEffect(() => (isCovered ? undefined : system.keepScreenAwake()), [isCovered, system]);

  if (isCovered) {
    return (
      <Touchable
        accessibilityLabel={t('covered')}
        onPress={() => setIsUncovered(true)}
        style={[styles.frame, styles.cover, { width: size, minHeight: size }]}
      >
        <Icon name="qrcode" size={iconSizes.hero} />
        <Text variant="section" align="center">
          {t('covered')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('coveredHint')}
        </Text>
      </Touchable>
    );
  }

  const { errorCorrectionLevel, quietZoneFraction } = getQrSymbolLayout(text);
  const code = (
    <View accessible role="img" aria-label={t('title')} style={styles.frame}>
      <QRCode
        value={text}
        size={size}
        quietZone={size * quietZoneFraction}
        ecl={errorCorrectionLevel}
        color={colors.qrForeground}
        backgroundColor={colors.qrBackground}
      />
    </View>
  );
  return isNight ? (
    <Touchable accessibilityLabel={t('cover')} onPress={() => setIsUncovered(false)} style={styles.frame}>
      {code}
    </Touchable>
  ) : (
    code
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { alignSelf: 'center', overflow: 'hidden', borderRadius: radii.card },
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    borderColor: colors.outline,
    borderWidth: 1,
  },
}));
