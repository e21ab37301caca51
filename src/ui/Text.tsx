import { useContext, type ReactElement, type ReactNode } from 'react';
import type { TextProps as NativeTextProps, TextStyle } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import {
  isMonospaceVariant,
  MAX_FONT_SCALES,
  typography,
  useAppTheme,
  type ColorName,
  type TextVariant,
} from '../theme';
import { getCoordinateDirectionStyle, isForeignText, isolateLines, isRightToLeft } from './direction';
import { MaxFontScaleContext } from './TextScaleLimit';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'start' | 'center' | 'end';
  children: ReactNode;
};

function getDirectionStyle(variant: TextVariant, align: TextProps['align']): TextStyle {
  const isMonospace = isMonospaceVariant(variant);
  const style: TextStyle = isMonospace ? getCoordinateDirectionStyle() : { textAlign: 'auto' };
  if (align === 'center') return { ...style, textAlign: 'center' };
  // React Native mirrors 'right' in a right-to-left layout, except in text that is forced left to right.
  if (align === 'end') return { ...style, textAlign: isMonospace && isRightToLeft() ? 'left' : 'right' };
  return style;
}

export function Text({ variant = 'body', color, align, style, children, ...textProps }: TextProps): ReactElement {
  const { colors } = useAppTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  const colorName = color ?? (variant === 'label' ? 'textSecondary' : 'text');
  const needsIsolation = typeof children === 'string' && !isMonospaceVariant(variant) && isForeignText(children);
  return (
    <PaperText
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALES[variant] ?? Infinity, maxFontScale)}
      style={[
        typography[variant],
        getDirectionStyle(variant, align),
        { color: colors[colorName], flexShrink: 1 },
        style,
      ]}
      {...textProps}
    >
      {needsIsolation ? isolateLines(children) : children}
    </PaperText>
  );
}
