const { Buffer, btoa } = require('node:buffer');
const { Platform } = require('react-native');
const { files } = require('../src/platform/files');
const { disk, picker, viewer } = require('./support/nativeFiles');

const LIMIT = 10;
const failure = code => Object.assign(new Error(code), { code });
const storedFiles = () => [...disk].filter(([, content]) => content);

function choose(content, metadata) {
  const uri = 'content://documents/7';
  picker.pick.mockResolvedValue([
    { uri, name: null, type: null, size: null, ...metadata },
  ]);
  picker.keepLocalCopy.mockImplementation(async ({ files: [{ fileName }] }) => {
    const path = `/cache/a copy/${fileName}`;
    disk.set(path, Buffer.from(content));
    return [
      {
        status: 'success',
        sourceUri: uri,
        localUri: `file://${encodeURI(path)}`,
      },
    ];
  });
}

global.FileReader = class {
  readAsDataURL(text) {
    this.result = `data:application/octet-stream;base64,${btoa(text)}`;
    this.onload();
  }
};
const open = () =>
  files.open({ name: 'log.csv', mimeType: 'text/csv', content: 'a,b' });

beforeEach(() => {
  disk.clear();
  jest.clearAllMocks();
});

describe.each([
  ['ios', 'com.adobe.pdf'],
  ['android', 'application/pdf'],
])('on %s', (os, pdfType) => {
  beforeEach(() => (Platform.OS = os));

  test('a file with no name, type or size can still be uploaded', async () => {
    choose('0123456789');
    const outcome = await files.pick(LIMIT);
    const [[path]] = storedFiles();
    expect(picker.pick.mock.calls[0][0].type).toContain(pdfType);
    expect(outcome).toEqual({
      status: 'picked',
      file: {
        name: null,
        part: {
          uri: `file://${path}`,
          name: expect.any(String),
          type: 'application/octet-stream',
        },
      },
    });
  });

  test.each([
    [null, 1],
    [11, 0],
  ])(
    'an oversized file whose size is given as %s is not kept',
    async (size, copies) => {
      choose('0123456789!', { size });
      expect(await files.pick(LIMIT)).toEqual({ status: 'tooLarge' });
      expect(picker.keepLocalCopy).toHaveBeenCalledTimes(copies);
      expect(storedFiles()).toEqual([]);
    },
  );

  test.each([
    ['OPERATION_CANCELED', 'cancelled'],
    ['ASYNC_OP_IN_PROGRESS', 'denied'],
    ['NULL_PRESENTER', 'denied'],
    [undefined, 'denied'],
  ])("the picker's error %s counts as %s", async (code, status) => {
    picker.pick.mockRejectedValue(failure(code));
    expect(await files.pick(LIMIT)).toEqual({ status });
  });

  test('a file that cannot be copied counts as denied', async () => {
    choose('x');
    picker.keepLocalCopy.mockResolvedValue([
      { status: 'error', sourceUri: 'x', copyError: 'EACCES' },
    ]);
    expect(await files.pick(LIMIT)).toEqual({ status: 'denied' });
  });

  test('a download is shown from a private copy, which erasing removes', async () => {
    await open();
    choose('picked');
    await files.pick(LIMIT);
    const [uri, access, mimeType] = viewer.viewDocument.mock.calls[0];
    expect([access, mimeType]).toEqual(['read', 'text/csv']);
    expect(String(disk.get(uri.replace('file://', '')))).toBe('a,b');
    expect(storedFiles()).toHaveLength(2);
    await files.erase();
    expect(disk.size).toBe(0);
  });

  test('with no viewer for its type, a download is offered for saving', async () => {
    viewer.viewDocument.mockRejectedValue(failure('UNABLE_TO_OPEN_FILE_TYPE'));
    picker.writeDocuments
      .mockResolvedValueOnce([{ uri: 'x', name: 'log.csv', error: null }])
      .mockRejectedValueOnce(failure('OPERATION_CANCELED'))
      .mockResolvedValueOnce([{ uri: 'x', name: null, error: 'Disk full' }]);
    await open();
    expect(picker.writeDocuments.mock.calls[0][0].fileName).toBe('log.csv');
    await open();
    await expect(open()).rejects.toThrow('Disk full');

    viewer.viewDocument.mockRejectedValue(failure('NULL_PRESENTER'));
    await expect(open()).rejects.toThrow('NULL_PRESENTER');
    viewer.viewDocument.mockResolvedValue(null);
  });
});
