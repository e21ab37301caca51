import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScannedCode } from '../../lib/qr/scannedCode';
import { MAX_QR_WAYPOINT_COUNT } from '../../lib/qr/waypointPayload';
import { Banner, Button, Sheet } from '../../ui';
import { useParseErrorMessage } from '../coordinateInput/useParseErrorMessage';

type RefusedCodeSheetProps = { code: Extract<ScannedCode, { error: unknown }>; onClose: () => void };

export function RefusedCodeSheet({ code, onClose }: RefusedCodeSheetProps): ReactElement {
  const { t } = useTranslation('qr');
  const getParseErrorMessage = useParseErrorMessage();
  const message =
    code.kind === 'invalidCoordinate'
      ? getParseErrorMessage(code.error)
      : t(`errors.${code.error}`, { maximum: MAX_QR_WAYPOINT_COUNT });
  return (
    <Sheet
      isVisible
      title={t('refusedTitle')}
      footer={<Button icon="qrcode-scan" label={t('scanAgain')} onPress={onClose} />}
      onClose={onClose}
    >
      <Banner tone="error" message={message} />
    </Sheet>
  );
}
