import { createDocumentsService } from '../../src/platform/documents';
import { createFakeFiles } from '../fakes/files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

it("deletes the picker's copies from earlier launches", async () => {
  const files = createFakeFiles();
  const copyUri = files.getCacheUri('DocumentPicker/1.gpx');
  await files.write(copyUri, '<gpx/>');
  createDocumentsService(files);
  expect(await files.getSizeBytes(copyUri)).toBeNull();
});
