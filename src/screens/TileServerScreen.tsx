import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLeaveGuard } from '../features/editing/useLeaveGuard';
import { useReportedWrite } from '../features/waypoints/useReportedWrite';
import { MAX_TILE_URL_LENGTH, parseTileUrl, type TileUrlTemplates } from '../lib/regions/tileServers';
import { useSetting, useStores } from '../store/StoresContext';
import { Banner, Button, Screen, Text, TextField } from '../ui';

const EXAMPLE_URLS: TileUrlTemplates = { base: 'https://…/{z}/{x}/{y}.pbf', terrain: 'https://…/{z}/{x}/{y}.png' };

export function TileServerScreen(): ReactElement {
  const { t } = useTranslation(['regions', 'common']);
  const { settings } = useStores();
  const reportWrite = useReportedWrite();
  const storedTexts = { base: useSetting('baseTileUrl') ?? '', terrain: useSetting('terrainTileUrl') ?? '' };
  const [texts, setTexts] = useState(storedTexts);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const isEdited = texts.base !== storedTexts.base || texts.terrain !== storedTexts.terrain;
  const { closeScreen } = useLeaveGuard({ isEdited, isSaving });
  const results = { base: parseTileUrl(texts.base), terrain: parseTileUrl(texts.terrain) };

  async function saveServers(): Promise<void> {
    const { base, terrain } = results;
    setIsSubmitted(true);
    if (base.error || terrain.error) return;
    setIsSaving(true);
    const changes = { baseTileUrl: base.urlTemplate, terrainTileUrl: terrain.urlTemplate };
    if (await reportWrite(settings.getState().update(changes))) closeScreen();
    setIsSaving(false);
  }

  return (
    <Screen
      title={t('server.title')}
      footer={<Button label={t('common:save')} icon="check" isLoading={isSaving} onPress={saveServers} />}
    >
      <Text color="textSecondary">{t('server.intro')}</Text>
      {(['base', 'terrain'] as const).map((kind) => {
        const { error } = results[kind];
        return (
          <TextField
            key={kind}
            label={t(`server.${kind}`)}
            hint={t(`server.${kind}Hint`)}
            error={isSubmitted && error ? t(`server.error.${error}`, { limit: MAX_TILE_URL_LENGTH }) : undefined}
            placeholder={EXAMPLE_URLS[kind]}
            value={texts[kind]}
            autoCapitalize="none"
            autoCorrect={false}
            inputMode="url"
            onChangeText={(text) => setTexts({ ...texts, [kind]: text })}
          />
        );
      })}
      <Banner tone="neutral" icon="eye-outline" message={t('server.privacy')} />
      {(texts.base !== '' || texts.terrain !== '') && (
        <Button variant="text" label={t('server.reset')} onPress={() => setTexts({ base: '', terrain: '' })} />
      )}
    </Screen>
  );
}
