import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Sheet, type IconName } from '../../ui';

type ConfirmationSheetProps = {
  title: string;
  confirmLabel: string;
  confirmIcon: IconName;
  onConfirm: () => Promise<void>;
  onCancel: () => void;
  children: ReactNode;
};

/** Runs `onConfirm` at most once at a time, however quickly the button is pressed. */
export function ConfirmationSheet(props: ConfirmationSheetProps): ReactElement {
  const { title, confirmLabel, confirmIcon, onConfirm, onCancel, children } = props;
  const { t } = useTranslation('common');
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  async function runAction(): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    await onConfirm().finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  }

  const footer = (
    <ButtonRow>
      <Button variant="tonal" label={t('cancel')} onPress={onCancel} />
      <Button icon={confirmIcon} label={confirmLabel} isLoading={isRunning} onPress={() => void runAction()} />
    </ButtonRow>
  );
  return (
    <Sheet isVisible title={title} onClose={onCancel} footer={footer}>
      {children}
    </Sheet>
  );
}
