/* eslint-env jest, node */
// The native halves of the picker, the viewer and blob-util, over a disk in memory.

/** Path to a Buffer, or to null for a folder. */
const disk = new Map();
const picker = {
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocument: jest.fn(async options => options),
  writeDocuments: jest.fn(),
};
const viewer = { viewDocument: jest.fn(async () => null) };

Object.assign(require('react-native').NativeModules, {
  RNDocumentPicker: picker,
  RNDocumentViewer: viewer,
  ReactNativeBlobUtil: {
    addListener() {},
    removeListeners() {},
    getConstants: () => ({ CacheDir: '/cache' }),
    // blob-util warns at import unless these two exist.
    fetchBlob() {},
    fetchBlobForm() {},
    exists: (path, done) => done(disk.has(path)),
    stat: (path, done) => done(null, { size: String(disk.get(path).length) }),
    async mkdir(path) {
      if (disk.has(path)) {
        throw Object.assign(new Error('Already exists'), { code: 'EEXIST' });
      }
      disk.set(path, null);
    },
    async writeFile(path, encoding, data) {
      disk.set(path, Buffer.from(data, encoding));
    },
    mv(from, to, done) {
      if (!disk.has(from) || !disk.has(to.replace(/\/[^/]*$/, ''))) {
        return done('No such file or folder');
      }
      disk.set(to, disk.get(from)).delete(from);
      done();
    },
    unlink(path, done) {
      [...disk.keys()]
        .filter(key => key.startsWith(path))
        .forEach(key => disk.delete(key));
      done(null);
    },
  },
});

module.exports = { disk, picker, viewer };
