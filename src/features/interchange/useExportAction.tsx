import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RECORD_KINDS } from '../../lib/interchange/types';
import type { ExportSelection } from '../../lib/interchange/writeExportFile';
import type { SheetAction } from '../../ui';
import { ExportSheet } from './ExportSheet';

/** Returns a menu entry, and the sheet that it opens, which the caller renders. `title` names the file. */
export function useExportAction(
  selection: ExportSelection,
  title: string,
): { exportAction: SheetAction; exportSheet: ReactElement | null } {
  const { t } = useTranslation('interchange');
  const [isOpen, setIsOpen] = useState(false);
  return {
    exportAction: {
      label: t('export.action'),
      icon: 'tray-arrow-up',
      isDisabled: RECORD_KINDS.every((kind) => !selection[kind]?.length),
      onPress: () => setIsOpen(true),
    },
    exportSheet: isOpen ? <ExportSheet selection={selection} title={title} onClose={() => setIsOpen(false)} /> : null,
  };
}
