import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DEFAULT_LAYER_ID, findNameError, getNextLayerColor, LAYER_COLORS, type Layer } from '../../lib/waypoints';
import { useStores } from '../../store/StoresContext';
import { useAppTheme } from '../../theme';
import { getLayerColor } from '../../theme/layerColors';
import { Button, ButtonRow, Chip, ChipRow, Sheet, Text, useConfirm } from '../../ui';
import { NameField } from './NameField';
import { useConfirmDiscard } from './useConfirmDiscard';
import { useLayerName } from './useLayerName';
import { useNameError } from './useNameError';
import { useReportedWrite } from './useReportedWrite';

type LayerEditorSheetProps = {
  /** Omit it to create a layer. */
  layer?: Layer;
  onCreated?: (layer: Layer) => void;
  onClose: () => void;
};

/** Open while mounted. */
export function LayerEditorSheet({ layer, onCreated, onClose }: LayerEditorSheetProps): ReactElement {
  const { t } = useTranslation(['waypoints', 'common']);
  const { layers } = useStores();
  const themeName = useAppTheme().name;
  const getLayerName = useLayerName();
  const reportWrite = useReportedWrite();
  const confirm = useConfirm();
  const confirmDiscard = useConfirmDiscard();
  const initialName = layer ? getLayerName(layer) : '';
  const [name, setName] = useState(initialName);
  const [color, setColor] = useState(() => layer?.color ?? getNextLayerColor(layers.getState().layers));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const nameError = useNameError(name, isSubmitted);

  async function writeLayer(): Promise<void> {
    if (layer) {
      await layers.getState().updateLayer(layer.id, name === initialName ? { color } : { name, color });
    } else {
      const createdLayer = await layers.getState().createLayer(name, color);
      onCreated?.(createdLayer);
    }
  }

  async function saveLayer(): Promise<void> {
    setIsSubmitted(true);
    if (findNameError(name)) return;
    setIsSaving(true);
    if (await reportWrite(writeLayer())) onClose();
    setIsSaving(false);
  }

  async function deleteLayer(layerId: string): Promise<void> {
    const defaultLayer = layers.getState().layers.find(({ id }) => id === DEFAULT_LAYER_ID);
    const isConfirmed = await confirm({
      title: t('deleteTitle', { name: initialName }),
      message: t('layer.deleteMessage', { name: getLayerName(defaultLayer) }),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await reportWrite(layers.getState().deleteLayer(layerId)))) onClose();
  }

  async function requestClose(): Promise<void> {
    if (name === initialName || (await confirmDiscard())) onClose();
  }

  const footer = (
    <ButtonRow>
      {layer && layer.id !== DEFAULT_LAYER_ID && (
        <Button variant="destructive" label={t('common:delete')} onPress={() => deleteLayer(layer.id)} />
      )}
      <Button label={t('common:save')} isLoading={isSaving} onPress={saveLayer} />
    </ButtonRow>
  );
  return (
    <Sheet isVisible title={t(layer ? 'layer.edit' : 'layer.new')} footer={footer} onClose={requestClose}>
      <NameField name={name} error={nameError} onChange={setName} />
      <Text variant="label">{t('layer.color')}</Text>
      <ChipRow>
        {LAYER_COLORS.map((option) => (
          <Chip
            key={option}
            label={t(`layer.colors.${option}`)}
            dotColor={getLayerColor(option, themeName)}
            isSelected={option === color}
            trailingIcon={option === color ? 'check' : undefined}
            onPress={() => setColor(option)}
          />
        ))}
      </ChipRow>
    </Sheet>
  );
}
