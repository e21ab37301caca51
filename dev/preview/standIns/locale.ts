import type { LocaleService } from '../../../src/services/locale';
import { layoutDirection, saveLayoutDirection } from '../emulation/layoutDirection';
import { restartPreview } from '../restartPreview';
import { simulator } from '../simulator/simulator';

export function createPreviewLocale(): LocaleService {
  return {
    getLanguageTags: () => [simulator.getState().systemLanguage],
    isRightToLeft: () => layoutDirection.getState() === 'rtl',
    setRightToLeft: (isRightToLeft) => saveLayoutDirection(isRightToLeft ? 'rtl' : 'ltr'),
    restartApp: async () => restartPreview(),
  };
}
