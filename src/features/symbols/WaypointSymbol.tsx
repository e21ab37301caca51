import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { buildSymbolSvg } from '../../lib/symbols/symbolSvg';
import { useAppTheme } from '../../theme';
import { getSymbolPaletteName, SYMBOL_PALETTES } from '../../theme/symbolPalettes';

/** Hidden from screen readers: the control around it names the symbol. */
export function WaypointSymbol({ code, size = 36 }: { code: string; size?: number }): ReactElement {
  const palette = SYMBOL_PALETTES[getSymbolPaletteName(useAppTheme().name)];
  const svg = useMemo(() => buildSymbolSvg(code, palette), [code, palette]);
  return (
    <View aria-hidden>
      <SvgXml xml={svg} width={size} height={size} />
    </View>
  );
}
