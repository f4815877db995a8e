import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** What `java.net.URI` refuses in a path. */
const NOT_IN_A_JAVA_URI = /[ "<>[\\\]^`{|}]|%(?![\da-f]{2})/i;

/** Empties expo-file-system's own mock before each test, and adds the habits of each system that it lacks. */
export function mockNativeFiles() {
  const disk = { full: false };
  const { open, copySync } = File.prototype;

  function vet({ uri }) {
    if (Platform.OS === 'android' && NOT_IN_A_JAVA_URI.test(uri))
      throw new Error(`Illegal character in ${uri}`);
  }

  beforeEach(() => {
    disk.full = false;
    for (const folder of [Paths.cache, Paths.document, new Directory('file:///mock/tmp')]) {
      folder.create({ intermediates: true, overwrite: true });
    }
    jest.spyOn(File.prototype, 'open').mockImplementation(function (mode) {
      vet(this);
      if (Platform.OS === 'android' && mode !== FileMode.ReadOnly && !this.exists) this.create();
      const handle = open.call(this, mode);
      const writeBytes = handle.writeBytes.bind(handle);
      handle.writeBytes = (bytes) => {
        writeBytes(disk.full ? bytes.slice(0, 1) : bytes);
        if (disk.full) throw new Error('No space left on device');
      };
      return handle;
    });
    // Copying and moving both end here.
    jest.spyOn(File.prototype, 'copySync').mockImplementation(function (target, options) {
      [this, target].forEach(vet);
      if (disk.full) throw new Error('No space left on device');
      copySync.call(this, target, options);
    });
  });
  return disk;
}
