import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PACE_COUNT_RULE, parseNumber } from '../../lib/deadReckoning/legForm';
import { useSetting, useStores } from '../../store/StoresContext';
import { Button, ListRow, Sheet } from '../../ui';
import { NumberField } from '../coordinateInput';
import { useReportedWrite } from '../waypoints/useReportedWrite';
import { useRuleMessage } from './useRuleMessage';

function PaceCountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['deadReckoning', 'common']);
  const { settings } = useStores();
  const reportWrite = useReportedWrite();
  const getRuleMessage = useRuleMessage();
  const [text, setText] = useState(String(useSetting('paceCountPer100m')));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const paceCountPer100m = parseNumber(text, PACE_COUNT_RULE);

  async function savePaceCount(): Promise<void> {
    setIsSubmitted(true);
    if (paceCountPer100m !== null && (await reportWrite(settings.getState().update({ paceCountPer100m })))) onClose();
  }

  return (
    <Sheet
      isVisible
      title={t('paceCountTitle')}
      onClose={onClose}
      footer={<Button label={t('common:save')} onPress={savePaceCount} />}
    >
      <NumberField
        label={t('paceCount')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={savePaceCount}
        hint={t('paceCountHint')}
        error={isSubmitted && paceCountPer100m === null ? getRuleMessage(PACE_COUNT_RULE) : undefined}
      />
    </Sheet>
  );
}

/** The pace count setting, with which the first leg starts. */
export function PaceCountRow(): ReactElement {
  const { t } = useTranslation('deadReckoning');
  const paceCountPer100m = useSetting('paceCountPer100m');
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        hasChevron
        icon="shoe-print"
        title={t('paceCount')}
        value={String(paceCountPer100m)}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <PaceCountSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}
