import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../store/StoresContext';
import { iconSizes } from '../../theme';
import { Icon, ListRow, Sheet, type SheetVisibilityProps } from '../../ui';
import { LayerDot } from './LayerDot';
import { LayerEditorSheet } from './LayerEditorSheet';
import { useLayerName } from './useLayerName';

type LayerPickerSheetProps = SheetVisibilityProps & {
  title: string;
  selectedId?: string;
  onPick: (layerId: string) => void;
};

export function LayerPickerSheet({ selectedId, onPick, ...sheetProps }: LayerPickerSheetProps): ReactElement {
  const { t } = useTranslation('waypoints');
  const layers = useAppStore('layers', (state) => state.layers);
  const getLayerName = useLayerName();
  const [isCreating, setIsCreating] = useState(false);

  function pickLayer(layerId: string): void {
    sheetProps.onClose();
    onPick(layerId);
  }

  return (
    <>
      <Sheet isPadded={false} {...sheetProps}>
        {layers.map((layer) => (
          <ListRow
            key={layer.id}
            title={getLayerName(layer)}
            subtitle={layer.isVisible ? undefined : t('layer.hidden')}
            leading={<LayerDot color={layer.color} size={iconSizes.large} />}
            value={layer.id === selectedId && <Icon name="check" color="primary" />}
            onPress={() => pickLayer(layer.id)}
          />
        ))}
        <ListRow icon="layers-plus" title={t('layer.new')} onPress={() => setIsCreating(true)} />
      </Sheet>
      {isCreating && <LayerEditorSheet onCreated={({ id }) => pickLayer(id)} onClose={() => setIsCreating(false)} />}
    </>
  );
}
