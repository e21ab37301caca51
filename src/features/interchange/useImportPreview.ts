import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  assertFileSize,
  getFileTitle,
  parseImportFile,
  type CsvOptions,
  type ImportPlan,
  type ImportResult,
  type TaskOptions,
} from '../../lib/interchange';
import type { ExternalDocument } from '../../services/documents';
import { useServices } from '../../services/ServicesContext';
import { useStores } from '../../store/StoresContext';
import { useFormatOptions } from '../coordinates';
import { useTaskOutcome } from './useTask';

export type ImportPreview = {
  title: string;
  result?: ImportResult;
  plan?: ImportPlan;
  error?: unknown;
  /** While true, `result` and `plan` belong to the previous options. */
  isReading: boolean;
  fraction: number;
  csvOptions: CsvOptions;
  changeCsvOptions: (changes: CsvOptions) => void;
  skipsDuplicates: boolean;
  setSkipsDuplicates: (value: boolean) => void;
};

/** Reads `document` and plans its import, again whenever the user changes an option. */
export function useImportPreview({ uri, name }: ExternalDocument): ImportPreview {
  const { t } = useTranslation('interchange');
  const { files } = useServices();
  const { planImport } = useStores().interchange.getState();
  const { localGrid } = useFormatOptions();
  const [csvOptions, setCsvOptions] = useState<CsvOptions>({ localGrid });
  const [skipsDuplicates, setSkipsDuplicates] = useState(true);
  const title = getFileTitle(name) || t('import.defaultName');

  const parsing = useTaskOutcome(
    useCallback(
      async (options: TaskOptions) => {
        assertFileSize((await files.getSizeBytes(uri)) ?? 0);
        return parseImportFile(await files.readBytes(uri), name, { ...csvOptions, ...options });
      },
      [files, uri, name, csvOptions],
    ),
  );
  const result = parsing.value;
  const planning = useTaskOutcome(
    useCallback(
      async ({ signal }: TaskOptions) => result && planImport(result, { title, skipsDuplicates, signal }),
      [planImport, result, title, skipsDuplicates],
    ),
  );

  return {
    title,
    result,
    plan: result && planning.value,
    error: parsing.error ?? planning.error,
    isReading: parsing.isRunning || planning.isRunning,
    fraction: parsing.fraction,
    csvOptions,
    changeCsvOptions: (changes) => setCsvOptions((options) => ({ ...options, ...changes })),
    skipsDuplicates,
    setSkipsDuplicates,
  };
}
