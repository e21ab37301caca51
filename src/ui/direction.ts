import { I18nManager, type TextStyle } from 'react-native';

import { leftToRight } from '../theme';

export function isRightToLeft(): boolean {
  return I18nManager.getConstants().isRTL;
}

/** Orders characters left to right, while the text stays aligned with the start edge of the layout. */
export function getCoordinateDirectionStyle(): TextStyle {
  return { ...leftToRight, writingDirection: 'ltr', textAlign: isRightToLeft() ? 'right' : 'left' };
}
