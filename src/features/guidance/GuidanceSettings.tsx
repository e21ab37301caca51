import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/ServicesContext';
import { useSetting } from '../../store/StoresContext';
import { Banner, RowGroup, SwitchRow } from '../../ui';
import { useUpdateSettings } from '../settings/useUpdateSettings';

function MissingVoiceNotice(): ReactElement | null {
  const { t, i18n } = useTranslation('guidance');
  const { speech } = useServices();
  const [isMissing, setIsMissing] = useState(false);
  useEffect(() => {
    void speech.hasLocalVoice(i18n.language).then((hasVoice) => setIsMissing(!hasVoice));
  }, [speech, i18n.language]);
  return isMissing ? <Banner tone="warning" icon="volume-off" message={t('noVoice')} /> : null;
}

export function GuidanceSettings(): ReactElement {
  const { t } = useTranslation(['guidance', 'settings']);
  const updateSettings = useUpdateSettings();
  const isVoiceEnabled = useSetting('isVoiceEnabled');
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="volume-high"
          title={t('settings:voice.title')}
          subtitle={t('settings:voice.summary')}
          value={isVoiceEnabled}
          onChange={(value) => updateSettings({ isVoiceEnabled: value })}
        />
        <SwitchRow
          icon="cellphone-screenshot"
          title={t('keepAwake.title')}
          subtitle={t('keepAwake.summary')}
          value={useSetting('isScreenKeptAwake')}
          onChange={(isScreenKeptAwake) => updateSettings({ isScreenKeptAwake })}
        />
        <SwitchRow
          icon="cellphone-lock"
          title={t('lockScreen.title')}
          subtitle={t('lockScreen.summary')}
          value={useSetting('isLockScreenAllowed')}
          onChange={(isLockScreenAllowed) => updateSettings({ isLockScreenAllowed })}
        />
      </RowGroup>
      {isVoiceEnabled && <MissingVoiceNotice />}
    </>
  );
}
