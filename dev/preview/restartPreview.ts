import { FILES_ROOT_URI, type FileStorage } from './standIns/fileStorage';

/** Reloads the outer page too, because the app's bundle renders the panel into it. */
export function restartPreview(): void {
  window.parent.location.reload();
}

/** Returns the app's storage to that of a new installation. */
export async function eraseAppData(storage: FileStorage): Promise<void> {
  localStorage.clear();
  await storage.deleteDirectory(FILES_ROOT_URI);
}
