import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createLexicon, createNameIndex, parseCommand, type Interpretation } from '../../lib/assistant';
import { resolveLanguage, type Language } from '../../lib/settings';
import { useAppStore, useSetting, useStores } from '../../store/StoresContext';
import { useFormatOptions } from '../coordinates';

export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return resolveLanguage('system', [i18n.language]);
}

/** Returns a function that reads a command in the app's language. Coordinates are on the datum of the settings. */
export function useCommandParser(): (text: string) => Interpretation {
  const language = useLanguage();
  const { location } = useStores();
  const { datum, localGrid } = useFormatOptions();
  const angleUnit = useSetting('angleUnit');
  const waypoints = useAppStore('waypoints', (state) => state.waypoints);
  const lexicon = useMemo(() => createLexicon(language), [language]);
  const nameIndex = useMemo(() => createNameIndex(waypoints, lexicon), [waypoints, lexicon]);

  return (text) => {
    const coordinateOptions = { datum, localGrid, referencePosition: location.getState().fix?.position };
    return parseCommand(text, { lexicon, nameIndex, coordinateOptions, angleUnit });
  };
}
