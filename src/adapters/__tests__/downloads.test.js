import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { fileTransfer } from '../fileTransfer';

jest.mock('expo-sharing');

function downloadReceipt(fields) {
  return fileTransfer.downloadFile({
    fileKey: 'key-1',
    url: 'https://api.palier.example/files/key-1/content',
    name: 'Reçu 2027-0001.pdf',
    isKeptOffline: true,
    ...fields,
  });
}

function createAttachmentFile(name) {
  const file = new File(Paths.document, 'palier/attachments', name);
  file.create({ intermediates: true });
  return file;
}

function mockPickedDirectory(name) {
  const directory = new Directory(Paths.document, name);
  directory.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
  return directory;
}

beforeEach(async () => {
  jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
  jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(async (_url, file) => file.write('%PDF'));
  await fileTransfer.deleteAllFiles();
});

describe('downloadFile', () => {
  it('keeps a file that can be read again by its key', async () => {
    await downloadReceipt();

    const uri = await fileTransfer.findKeptFile('key-1');

    expect(await fileTransfer.readBase64(uri)).toBe('JVBERg==');
  });

  it('keeps nothing of an interrupted download', async () => {
    File.downloadFileAsync.mockImplementation(async (_url, file) => {
      file.write('%P');
      throw new Error('connection reset');
    });

    await expect(downloadReceipt()).rejects.toThrow('connection reset');

    expect(await fileTransfer.findKeptFile('key-1')).toBeNull();
  });

  it('replaces the characters that a path or a URI would interpret', async () => {
    const uri = await downloadReceipt({ name: 'Bail 2026/27 #1?.pdf' });

    expect(new File(uri).name).toBe('Bail 2026_27 _1_.pdf');
  });
});

describe('deletion', () => {
  it('of temporary files spares the kept ones', async () => {
    const uris = [await downloadReceipt(), await downloadReceipt({ isKeptOffline: false })];

    await fileTransfer.deleteTemporaryFiles();

    expect(uris.map((uri) => new File(uri).exists)).toEqual([true, false]);
  });

  it('of all files includes the kept ones', async () => {
    await downloadReceipt();

    await fileTransfer.deleteAllFiles();

    expect(await fileTransfer.findKeptFile('key-1')).toBeNull();
  });

  it('of all files includes the attachments of drafts', async () => {
    const file = createAttachmentFile('photo-1.jpg');

    await fileTransfer.deleteAllFiles();

    expect(file.exists).toBe(false);
  });
});

describe('saveFile', () => {
  it('numbers a second copy instead of replacing the first', async () => {
    const directory = mockPickedDirectory('receipts');
    const uri = await downloadReceipt({ name: 'receipt.pdf' });

    await fileTransfer.saveFile(uri);
    await fileTransfer.saveFile(uri);

    expect(await new File(directory, 'receipt (2).pdf').text()).toBe('%PDF');
  });

  it('saves a PDF as a PDF when the system finds no type for its name', async () => {
    const createFile = jest.spyOn(mockPickedDirectory('leases'), 'createFile');
    const uri = await downloadReceipt({ name: 'Bail (signé).pdf' });
    jest.spyOn(File.prototype, 'type', 'get').mockReturnValue(null);

    await fileTransfer.saveFile(uri);

    expect(createFile).toHaveBeenCalledWith('Bail (signé).pdf', 'application/pdf');
  });

  it.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'resolves to false on %s',
    async (code) => {
      jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue({ code });

      expect(await fileTransfer.saveFile(await downloadReceipt())).toBe(false);
    },
  );
});

describe('shareFile', () => {
  it('opens the share sheet with the local file', async () => {
    const uri = await downloadReceipt();

    await fileTransfer.shareFile(uri);

    expect(shareAsync.mock.lastCall[0]).toBe(uri);
  });
});

it('reads the bytes of a downloaded file', async () => {
  const uri = await downloadReceipt();

  expect([...(await fileTransfer.readBytes(uri))]).toEqual([37, 80, 68, 70]);
});

it("finds an attachment after the path of the app's container has changed", async () => {
  createAttachmentFile('photo-1.jpg');

  const uri = fileTransfer.resolveAttachmentUri(
    'file:///previous/Documents/palier/attachments/photo-1.jpg',
  );

  expect(await fileTransfer.hasFile(uri)).toBe(true);
});
