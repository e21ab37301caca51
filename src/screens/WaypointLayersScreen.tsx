import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LayerEditorSheet } from '../features/waypoints/LayerEditorSheet';
import { LayerRow } from '../features/waypoints/LayerRow';
import type { Layer } from '../lib/waypoints';
import { useAppStore } from '../store/StoresContext';
import { FloatingButton, RowGroup, Screen, Text } from '../ui';

export function WaypointLayersScreen(): ReactElement {
  const { t } = useTranslation('waypoints');
  const layers = useAppStore('layers', (state) => state.layers);
  const [editor, setEditor] = useState<{ layer?: Layer } | null>(null);
  return (
    <Screen
      title={t('layer.title')}
      floatingAction={<FloatingButton icon="plus" label={t('layer.new')} onPress={() => setEditor({})} />}
    >
      <Text color="textSecondary">{t('layer.help')}</Text>
      <RowGroup>
        {layers.map((layer) => (
          <LayerRow key={layer.id} layer={layer} onPress={() => setEditor({ layer })} />
        ))}
      </RowGroup>
      {editor && <LayerEditorSheet layer={editor.layer} onClose={() => setEditor(null)} />}
    </Screen>
  );
}
