import { File } from 'expo-file-system';

import { createFilesService } from '../../src/platform/files';

jest.mock('expo-file-system', () => ({ File: jest.fn(), FileMode: { Append: 'wa' } }));

const FILE_URI = 'file:///data/tile.png';

function mockFile({ size }: { size: number }) {
  const handle = { writeBytes: jest.fn(), close: jest.fn() };
  const file = {
    size,
    exists: true,
    parentDirectory: { create: jest.fn() },
    write: jest.fn(),
    moveSync: jest.fn(),
    delete: jest.fn(),
    open: jest.fn(() => handle),
  };
  jest.mocked(File).mockImplementation(() => file as unknown as File);
  return { file, handle };
}

it('replaces the destination after a complete write', async () => {
  const { file } = mockFile({ size: 8 });
  await createFilesService().write(FILE_URI, new Uint8Array(8));
  expect(file.moveSync).toHaveBeenCalledWith(expect.anything(), { overwrite: true });
});

it('rejects a short write and keeps the destination', async () => {
  const { file } = mockFile({ size: 3 });
  await expect(createFilesService().write(FILE_URI, new Uint8Array(8))).rejects.toThrow('Wrote 3 of 8 bytes');
  expect(file.moveSync).not.toHaveBeenCalled();
});

it('appends text as UTF-8', async () => {
  const { file, handle } = mockFile({ size: 0 });
  await createFilesService().append(FILE_URI, '北');
  expect(file.open).toHaveBeenCalledWith('wa');
  expect(Array.from(handle.writeBytes.mock.calls[0][0])).toEqual([0xe5, 0x8c, 0x97]);
});

it('closes the handle when an append fails', async () => {
  const { handle } = mockFile({ size: 0 });
  handle.writeBytes.mockImplementation(() => {
    throw new Error('No space left on device');
  });
  await expect(createFilesService().append(FILE_URI, 'text')).rejects.toThrow('No space left on device');
  expect(handle.close).toHaveBeenCalled();
});
