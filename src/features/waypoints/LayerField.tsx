import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../store/StoresContext';
import { LayerDot } from './LayerDot';
import { LayerPickerSheet } from './LayerPickerSheet';
import { PickerField } from './PickerField';
import { useLayerName } from './useLayerName';

export function LayerField({
  layerId,
  onChange,
}: {
  layerId: string;
  onChange: (layerId: string) => void;
}): ReactElement {
  const { t } = useTranslation('waypoints');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const layer = useAppStore('layers', (state) => state.layers.find(({ id }) => id === layerId));
  const getLayerName = useLayerName();
  return (
    <>
      <PickerField
        label={t('layer.label')}
        value={getLayerName(layer)}
        leading={layer && <LayerDot color={layer.color} />}
        onPress={() => setIsPickerVisible(true)}
      />
      <LayerPickerSheet
        isVisible={isPickerVisible}
        title={t('layer.label')}
        selectedId={layerId}
        onPick={onChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
