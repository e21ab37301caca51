import { createContext, useCallback, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Columns } from './Columns';
import { Sheet } from './Sheet';
import { Text } from './Text';

export type ConfirmOptions = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

type Confirm = (options: ConfirmOptions) => Promise<boolean>;
type ConfirmRequest = ConfirmOptions & { resolve: (isConfirmed: boolean) => void };

const ConfirmContext = createContext<Confirm | undefined>(undefined);

/** Returns a function that asks a question and resolves to false when it is cancelled or dismissed. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm must be called inside UiHost.');
  return confirm;
}

/** Provides useConfirm. `renderContent` receives the confirmation sheet, which must be inside the portal host. */
export function ConfirmProvider({ renderContent }: { renderContent: (sheet: ReactNode) => ReactNode }): ReactElement {
  const [requests, setRequests] = useState<ConfirmRequest[]>([]);
  const confirm = useCallback<Confirm>(
    (options) => new Promise((resolve) => setRequests((queue) => [...queue, { ...options, resolve }])),
    [],
  );
  const request = requests.at(0);

  function answerRequest(isConfirmed: boolean): void {
    setRequests((queue) => queue.filter((queued) => queued !== request));
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {renderContent(request && <ConfirmSheet options={request} onAnswer={answerRequest} />)}
    </ConfirmContext>
  );
}

function ConfirmSheet({
  options,
  onAnswer,
}: {
  options: ConfirmOptions;
  onAnswer: (isConfirmed: boolean) => void;
}): ReactElement {
  const { t } = useTranslation('common');
  const buttons = (
    <Columns>
      <Button variant="tonal" label={options.cancelLabel ?? t('cancel')} onPress={() => onAnswer(false)} />
      <Button
        variant={options.isDestructive ? 'destructive' : 'primary'}
        label={options.confirmLabel}
        onPress={() => onAnswer(true)}
      />
    </Columns>
  );
  return (
    <Sheet isVisible title={options.title} footer={buttons} onClose={() => onAnswer(false)}>
      {options.message ? <Text color="textSecondary">{options.message}</Text> : null}
    </Sheet>
  );
}
