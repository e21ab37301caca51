import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatOptions } from '../features/coordinates';
import { DatumFields } from '../features/referenceSystems/DatumFields';
import { EditorScreen } from '../features/referenceSystems/EditorScreen';
import { useEditorForm } from '../features/referenceSystems/useEditorForm';
import { useUpdateSettings } from '../features/settings/useUpdateSettings';
import { BUILT_IN_DATUMS, type Datum } from '../lib/geodesy';
import { createDatumForm, readDatumForm } from '../lib/referenceSystems';
import { useRouteParams } from '../navigation/useRouteParams';
import { useAppStore } from '../store/StoresContext';

export function DatumEditorScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { datumId } = useRouteParams<'DatumEditor'>();
  const { customDatums, localGrids, saveDatum, deleteDatum } = useAppStore('referenceSystems', (state) => state);
  const currentOptions = useFormatOptions();
  const updateSettings = useUpdateSettings();
  const datum = customDatums.find(({ id }) => id === datumId);
  const otherNames = [...BUILT_IN_DATUMS, ...customDatums].filter((other) => other !== datum).map(({ name }) => name);

  const editor = useEditorForm({
    initialForm: createDatumForm(datum),
    readForm: (form) => readDatumForm(form, otherNames),
    saveDraft: (draft) => saveDatum(draft, datumId),
    selectRecord: (id) => updateSettings({ datumId: id }),
  });

  function confirmDeletion({ id, name }: Datum): void {
    const gridNames = localGrids.filter((grid) => grid.datum.id === id).map((grid) => grid.name);
    const consequences = [];
    if (currentOptions.datum?.id === id) consequences.push(t('datums.deleteInUse'));
    if (gridNames.length > 0) consequences.push(t('datums.deleteGrids', { names: gridNames.join(', ') }));
    if (currentOptions.localGrid?.datum.id === id) consequences.push(t('grids.deleteInUse'));
    void editor.confirmDeletion({ name, consequences, deleteRecord: () => deleteDatum(id) });
  }

  return (
    <EditorScreen
      title={t(datumId ? 'datums.editTitle' : 'datums.newTitle')}
      editor={editor}
      onDelete={datum && (() => confirmDeletion(datum))}
    >
      <DatumFields editor={editor} />
    </EditorScreen>
  );
}
