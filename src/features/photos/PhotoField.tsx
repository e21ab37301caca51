import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Text } from '../../ui';
import { PhotoThumbnails } from './PhotoThumbnails';
import type { PhotoEditor } from './usePhotoEditor';

export function PhotoField({ editor, onOpenCamera }: { editor: PhotoEditor; onOpenCamera: () => void }): ReactElement {
  const { t } = useTranslation('waypoints');
  const buttonProps = { variant: 'tonal', isCompact: true, isDisabled: editor.isImporting } as const;
  return (
    <>
      <Text variant="label">{t('photo.title')}</Text>
      <PhotoThumbnails uris={editor.uris} onRemove={editor.removePhoto} />
      <ButtonRow>
        <Button {...buttonProps} icon="camera-outline" label={t('photo.take')} onPress={onOpenCamera} />
        <Button {...buttonProps} icon="image-outline" label={t('photo.choose')} onPress={editor.addFromLibrary} />
      </ButtonRow>
    </>
  );
}
