import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { detectDocumentKind, SIGNATURE_SIZE_BYTES } from '../../lib/interchange/documentKind';
import { navigationRef } from '../../navigation/navigationRef';
import type { ExternalDocument } from '../../services/documents';
import { useServices } from '../../services/ServicesContext';
import { useSnackbar } from '../../ui';
import { DOCUMENT_ROUTES } from './documentRoutes';

type DocumentRoute = (typeof DOCUMENT_ROUTES)[keyof typeof DOCUMENT_ROUTES];

type DocumentActions = {
  /** Opens the document that `getDocument` resolves to, in `route` or else in the screen for its content. */
  openDocument: (getDocument: () => Promise<ExternalDocument | null>, route?: DocumentRoute) => Promise<void>;
  pickAndOpen: (route?: DocumentRoute) => Promise<void>;
};

export function useOpenDocument(): DocumentActions {
  const { t } = useTranslation('interchange');
  const { documents, files } = useServices();
  const showSnackbar = useSnackbar();

  const openDocument = useCallback<DocumentActions['openDocument']>(
    async (getDocument, route) => {
      try {
        const document = await getDocument();
        if (!document) return;
        const kind = detectDocumentKind(await files.readRange(document.uri, 0, SIGNATURE_SIZE_BYTES));
        navigationRef.navigate(route ?? DOCUMENT_ROUTES[kind], { document });
      } catch {
        showSnackbar({ message: t('errors.unreadable'), tone: 'error' });
      }
    },
    [files, showSnackbar, t],
  );

  return { openDocument, pickAndOpen: (route) => openDocument(documents.pickDocument, route) };
}
