import { Directory, File } from 'expo-file-system';

import { createDirectoriesService } from '../../src/platform/directories';

jest.mock('expo-file-system', () => ({ Directory: { pickDirectoryAsync: jest.fn() }, File: jest.fn() }));

const pickDirectoryAsync = jest.mocked(Directory.pickDirectoryAsync);

it.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])('resolves to null on %s', async (code) => {
  pickDirectoryAsync.mockRejectedValue(Object.assign(new Error('Cancelled'), { code }));
  expect(await createDirectoriesService().pickDirectory()).toBeNull();
});

it('rejects when the picker fails', async () => {
  pickDirectoryAsync.mockRejectedValue(new Error('No activity'));
  await expect(createDirectoriesService().pickDirectory()).rejects.toThrow('No activity');
});

it('pads shorter content to the previous size in bytes', async () => {
  const write = jest.fn();
  jest.mocked(File).mockImplementation(() => ({ size: 8, write }) as unknown as File);
  await createDirectoriesService().overwriteFile('content://provider/document/1', '"北"');
  expect(write).toHaveBeenCalledWith('"北"   ');
});
