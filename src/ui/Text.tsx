import { useContext, type ReactElement, type ReactNode } from 'react';
import type { TextProps as NativeTextProps, TextStyle } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import { hasArabicLetters, isolateText } from '../lib/bidi';
import {
  isMonospaceVariant,
  MAX_FONT_SCALES,
  typography,
  useAppTheme,
  type ColorName,
  type TextVariant,
} from '../theme';
import { getCoordinateDirectionStyle, isRightToLeft } from './direction';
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

/** A right-to-left paragraph would reorder the figures and punctuation of a name, a grid or a file name. */
function isolateForeignText(children: ReactNode): ReactNode {
  const isForeignText = typeof children === 'string' && isRightToLeft() && !hasArabicLetters(children);
  return isForeignText ? isolateText(children) : children;
}

export function Text({ variant = 'body', color, align, style, children, ...textProps }: TextProps): ReactElement {
  const { colors } = useAppTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  const colorName = color ?? (variant === 'label' ? 'textSecondary' : 'text');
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
      {isMonospaceVariant(variant) ? children : isolateForeignText(children)}
    </PaperText>
  );
}
