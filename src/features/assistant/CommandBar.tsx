import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Banner, IconButton, TextField } from '../../ui';
import { useSystemSettingsAction } from '../settings/useSystemSettingsAction';
import type { VoiceInput } from './useVoiceInput';

type CommandBarProps = { text: string; voice: VoiceInput; onChangeText: (text: string) => void; onSubmit: () => void };

/** Above this the longer placeholder does not fit into the field. */
const MAX_PLACEHOLDER_FONT_SCALE = 1.5;

export function CommandBar({ text, voice, onChangeText, onSubmit }: CommandBarProps): ReactElement {
  const { t } = useTranslation(['assistant', 'common']);
  const { fontScale } = useWindowDimensions();
  const settingsAction = useSystemSettingsAction();
  const sendButton = (
    <IconButton icon="arrow-up" label={t('send')} color="primary" isDisabled={text.trim() === ''} onPress={onSubmit} />
  );
  const voiceButton = voice.isListening ? (
    <IconButton icon="stop" label={t('voice.stop')} variant="tonal" onPress={voice.finish} />
  ) : (
    <IconButton icon="microphone" label={t('voice.start')} variant="tonal" onPress={voice.start} />
  );

  return (
    <>
      {voice.isListening && <Banner icon="waveform" message={t('voice.listening')} />}
      {voice.failure && (
        <Banner
          tone="warning"
          icon="microphone-off"
          message={t(`voice.${voice.failure}`)}
          action={voice.failure === 'denied' ? settingsAction : undefined}
          onDismiss={voice.cancel}
        />
      )}
      <TextField
        label={t('command')}
        isLabelHidden
        placeholder={t(fontScale > MAX_PLACEHOLDER_FONT_SCALE ? 'command' : 'placeholder')}
        value={text}
        editable={!voice.isListening}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="send"
        trailing={voice.isListening ? undefined : sendButton}
        accessory={voice.isSupported ? voiceButton : undefined}
      />
    </>
  );
}
