import { startAndroidPlatform } from '@tests/support/native/startAndroidPlatform';

const CSV_FILE = { name: 'history.csv', mimeType: 'text/csv', content: 'id,result\n1,ok' };

describe('createFileSharer', () => {
  it('shares a cache file that holds the latest content', async () => {
    const { native, platform } = startAndroidPlatform();
    const { File, Paths } =
      jest.requireActual<typeof import('expo-file-system')>('expo-file-system');
    await platform.fileSharer.shareFile({ ...CSV_FILE, content: 'an earlier and longer export' });

    await platform.fileSharer.shareFile(CSV_FILE);

    const file = new File(Paths.cache, 'history.csv');
    expect(native.sharing.shareAsync).toHaveBeenLastCalledWith(file.uri, { mimeType: 'text/csv' });
    expect(await file.text()).toBe('id,result\n1,ok');
  });

  it('rejects when the share sheet cannot open', async () => {
    const { native, platform } = startAndroidPlatform();
    native.sharing.shareAsync.mockRejectedValue(new Error('Failed to share the file'));

    await expect(platform.fileSharer.shareFile(CSV_FILE)).rejects.toThrow(
      'Failed to share the file',
    );
  });
});
