import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { CommandBar } from '../features/assistant/CommandBar';
import { CommandBubble } from '../features/assistant/CommandBubble';
import { ExampleList } from '../features/assistant/ExampleList';
import { Introduction } from '../features/assistant/Introduction';
import { ReplyView } from '../features/assistant/ReplyView';
import { useAssistant } from '../features/assistant/useAssistant';
import { useSpokenReply } from '../features/assistant/useSpokenReply';
import { useVoiceInput } from '../features/assistant/useVoiceInput';
import { Screen } from '../ui';

export function AssistantScreen(): ReactElement {
  const { t } = useTranslation(['assistant', 'common']);
  const assistant = useAssistant();
  const [text, setText] = useState('');
  const voice = useVoiceInput({ onPartialText: setText, onText: submitCommand });
  const { exchange } = assistant;
  useSpokenReply(exchange);

  function submitCommand(command: string): void {
    if (command.trim() === '') return;
    Keyboard.dismiss();
    voice.cancel();
    const reply = assistant.submit(command.trim());
    // A refused command stays in the field to be corrected.
    setText(reply.kind === 'problem' ? command : '');
  }

  function cancelProposal(): void {
    setText(exchange?.request.text ?? '');
    assistant.dismiss();
  }

  function clearExchange(): void {
    setText('');
    assistant.dismiss();
  }

  const hasExamples = !exchange || exchange.reply.kind === 'problem' || exchange.reply.kind === 'done';
  return (
    <Screen
      // A new key scrolls back to the top, where the reply is.
      key={exchange?.request.text}
      title={t('title')}
      actions={exchange ? [{ icon: 'close', label: t('common:clear'), onPress: clearExchange }] : []}
      footer={<CommandBar text={text} voice={voice} onChangeText={setText} onSubmit={() => submitCommand(text)} />}
    >
      {exchange ? <CommandBubble text={exchange.request.text} /> : <Introduction />}
      {exchange && <ReplyView exchange={exchange} assistant={assistant} onCancel={cancelProposal} />}
      {hasExamples && <ExampleList onSelect={submitCommand} />}
    </Screen>
  );
}
