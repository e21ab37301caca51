import { I18nManager, type TextStyle } from 'react-native';

import { leftToRight } from '../theme';

export function isRightToLeft(): boolean {
  return I18nManager.getConstants().isRTL;
}

/** Orders characters left to right, while the text stays aligned with the start edge of the layout. */
export function getCoordinateDirectionStyle(): TextStyle {
  return { ...leftToRight, writingDirection: 'ltr', textAlign: isRightToLeft() ? 'right' : 'left' };
}

/** Whether `text` is in a left-to-right script, or only figures, while the layout runs right to left. */
export function isForeignText(text: string): boolean {
  return isRightToLeft() && !/[\u0621-\u064A]/.test(text);
}

/** Puts each line in a Unicode isolate, so that a right-to-left paragraph does not reorder its figures or punctuation. */
export function isolateLines(text: string): string {
  return text.replace(/.+/g, '\u2068$&\u2069');
}
