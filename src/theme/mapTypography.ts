import type { TextStyle } from 'react-native';

import { fontFamilies } from './typography';

/** Marginal text on the map. It does not follow the system text size, which would cover the map. */
export const mapTypography = {
  gridDigits: { fontFamily: fontFamilies.monoBold, fontSize: 14, lineHeight: 20 },
  gridSmallDigits: { fontFamily: fontFamilies.monoBold, fontSize: 10 },
  scale: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
  attribution: { fontSize: 10, lineHeight: 13 },
} satisfies Record<string, TextStyle>;
