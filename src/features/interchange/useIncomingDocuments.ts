import { useEffect, useEffectEvent } from 'react';

import { ignoreError } from '../../lib/concurrency/ignoreError';
import { getFileNameFromUri } from '../../lib/interchange/fileNames';
import type { ExternalDocument } from '../../services/documents';
import { useServices } from '../../services/ServicesContext';
import { useOpenDocument } from './useOpenDocument';

const DOCUMENT_URL = /^(?:file|content):/i;
const INCOMING_DIRECTORY = 'incoming';
/** Where iOS puts its copy of a file that is opened in the app. */
const IOS_INBOX_DIRECTORY = 'Inbox';

/** Opens the files that other apps send to Romer, at launch and while it runs. */
export function useIncomingDocuments(): void {
  const { files, ids, links } = useServices();
  const { openDocument } = useOpenDocument();

  /** Android revokes access to a content URI when the sending app closes, so the screens read a copy. */
  async function copyToCache(url: string): Promise<ExternalDocument> {
    await files.deleteDirectory(files.getCacheUri(INCOMING_DIRECTORY));
    const uri = files.getCacheUri(`${INCOMING_DIRECTORY}/${ids.createId()}`);
    await files.copy(url, uri);
    await Promise.allSettled([files.deleteDirectory(files.getDataUri(IOS_INBOX_DIRECTORY))]);
    return { uri, name: getFileNameFromUri(url) };
  }

  const handleUrl = useEffectEvent((url: string | null) => {
    if (url !== null && DOCUMENT_URL.test(url)) void openDocument(() => copyToCache(url));
  });

  useEffect(() => {
    links.getLaunchUrl().then((url) => handleUrl(url), ignoreError);
    return links.subscribe((url) => handleUrl(url));
  }, [links]);
}
