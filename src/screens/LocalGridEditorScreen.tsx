import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatOptions } from '../features/coordinates';
import { EditorScreen } from '../features/referenceSystems/EditorScreen';
import { LocalGridFields } from '../features/referenceSystems/LocalGridFields';
import { useEditorForm } from '../features/referenceSystems/useEditorForm';
import { useUpdateSettings } from '../features/settings/useUpdateSettings';
import { LOCAL_GRID_PRESETS, type LocalGrid } from '../lib/geodesy';
import { createLocalGridForm, readLocalGridForm } from '../lib/referenceSystems';
import { useRouteParams } from '../navigation/useRouteParams';
import { useAppStore } from '../store/StoresContext';

export function LocalGridEditorScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { localGridId, presetId } = useRouteParams<'LocalGridEditor'>();
  const { localGrids, saveLocalGrid, deleteLocalGrid } = useAppStore('referenceSystems', (state) => state);
  const currentGrid = useFormatOptions().localGrid;
  const updateSettings = useUpdateSettings();
  const grid = localGrids.find(({ id }) => id === localGridId);
  const otherNames = localGrids.filter((other) => other !== grid).map(({ name }) => name);

  const editor = useEditorForm({
    initialForm: createLocalGridForm(grid ?? LOCAL_GRID_PRESETS.find(({ id }) => id === presetId)),
    readForm: (form) => readLocalGridForm(form, otherNames),
    saveDraft: (draft) => saveLocalGrid(draft, localGridId),
    selectRecord: (id) => updateSettings({ format: 'local', localGridId: id }),
  });

  function confirmDeletion({ id, name }: LocalGrid): void {
    const consequences = currentGrid?.id === id ? [t('grids.deleteInUse')] : [];
    void editor.confirmDeletion({ name, consequences, deleteRecord: () => deleteLocalGrid(id) });
  }

  return (
    <EditorScreen
      title={t(localGridId ? 'grids.editTitle' : 'grids.newTitle')}
      editor={editor}
      onDelete={grid && (() => confirmDeletion(grid))}
    >
      <LocalGridFields editor={editor} />
    </EditorScreen>
  );
}
