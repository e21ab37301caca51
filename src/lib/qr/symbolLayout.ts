import { countUtf8Bytes } from '../text/json';

export type QrSymbolLayout = {
  errorCorrectionLevel: 'L' | 'M';
  /** The width of the margin as a fraction of the width of the symbol. */
  quietZoneFraction: number;
};

/** Above this size, larger modules help a camera more than redundancy does. */
const MAX_LEVEL_M_BYTES = 600;
/** ISO/IEC 18004 requires four. The fifth covers the error of the estimate. */
const QUIET_ZONE_MODULES = 5;

/** A fit to the capacity table of ISO/IEC 18004: the number of modules a side grows with the root of the size. */
function estimateModuleCount(byteCount: number): number {
  return 14 + 2.8 * Math.sqrt(byteCount);
}

export function getQrSymbolLayout(text: string): QrSymbolLayout {
  const byteCount = countUtf8Bytes(text);
  return {
    errorCorrectionLevel: byteCount > MAX_LEVEL_M_BYTES ? 'L' : 'M',
    quietZoneFraction: QUIET_ZONE_MODULES / estimateModuleCount(byteCount),
  };
}
