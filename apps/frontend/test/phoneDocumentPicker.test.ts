import { beforeEach, expect, test, vi } from 'vitest';
import { phoneDocumentPicker } from '../src/platform/phone/documentPicker';

const { Platform, getDocumentAsync, deleteFile } = vi.hoisted(() => ({
  Platform: { OS: 'ios' },
  getDocumentAsync: vi.fn(async () => ({ assets: [{ name: 'cv.pdf', size: 1, uri: 'file:///cv.pdf' }] })),
  deleteFile: vi.fn(),
}));

vi.mock('react-native', () => ({ Platform }));
vi.mock('expo-document-picker', () => ({ getDocumentAsync }));
vi.mock('expo-file-system', () => ({
  File: class {
    delete = deleteFile;
  },
}));

beforeEach(() => void vi.clearAllMocks());

async function pickAndRelease(os) {
  Platform.OS = os;
  const file = await phoneDocumentPicker.pickFile(['application/pdf']);
  file.release();
}

test('no copy is made in the cache directory', async () => {
  await pickAndRelease('android');
  expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ copyToCacheDirectory: false }));
});

test('the copy that iOS makes is deleted', async () => {
  await pickAndRelease('ios');
  expect(deleteFile).toHaveBeenCalledOnce();
});

test('the original that Android returns is not deleted', async () => {
  await pickAndRelease('android');
  expect(deleteFile).not.toHaveBeenCalled();
});
