import {assertEqual, assertRejects, type ServiceChecks} from './serviceCheck';

const ALL_BYTES = Uint8Array.from({length: 256}, (_, index) => index);

export const fileSystemChecks: ServiceChecks = {
  'reads back every byte value': async ({fileSystem}, directory) => {
    await fileSystem.writeBytes(`${directory}/file`, ALL_BYTES);
    assertEqual(await fileSystem.readBytes(`${directory}/file`), ALL_BYTES);
  },

  'writes only the bytes of a subarray': async ({fileSystem}, directory) => {
    await fileSystem.writeBytes(`${directory}/file`, ALL_BYTES.subarray(5, 7));
    assertEqual([...(await fileSystem.readBytes(`${directory}/file`))], [5, 6]);
  },

  'truncates a file that it overwrites': async ({fileSystem}, directory) => {
    await fileSystem.writeBytes(`${directory}/file`, ALL_BYTES);
    await fileSystem.writeBytes(`${directory}/file`, Uint8Array.of(1));
    assertEqual(await fileSystem.getFileSize(`${directory}/file`), 1);
  },

  'reads a range that ends at the end of the file': async (
    {fileSystem},
    directory,
  ) => {
    await fileSystem.writeBytes(`${directory}/file`, ALL_BYTES);
    const range = {offset: 254, length: 2};
    const bytes = await fileSystem.readBytes(`${directory}/file`, range);
    assertEqual([...bytes], [254, 255]);
  },

  'encodes base64 without line breaks': async ({fileSystem}, directory) => {
    await fileSystem.writeBytes(`${directory}/file`, new Uint8Array(300));
    assertEqual(
      await fileSystem.readBase64(`${directory}/file`),
      'A'.repeat(400),
    );
  },

  'creates a file on the first append': async ({fileSystem}, directory) => {
    await fileSystem.appendBytes(`${directory}/file`, Uint8Array.of(1));
    await fileSystem.appendBytes(`${directory}/file`, Uint8Array.of(2));
    assertEqual([...(await fileSystem.readBytes(`${directory}/file`))], [1, 2]);
  },

  'keeps the source of a copy': async ({fileSystem}, directory) => {
    await fileSystem.writeBytes(`${directory}/source`, ALL_BYTES);
    await fileSystem.copyFile(`${directory}/source`, `${directory}/Siân 1`);
    assertEqual(await fileSystem.getFileSize(`${directory}/source`), 256);
    assertEqual(await fileSystem.readBytes(`${directory}/Siân 1`), ALL_BYTES);
  },

  'removes the source of a move': async ({fileSystem}, directory) => {
    await fileSystem.writeBytes(`${directory}/source`, ALL_BYTES);
    await fileSystem.moveFile(`${directory}/source`, `${directory}/target`);
    assertEqual(await fileSystem.getFileSize(`${directory}/source`), null);
    assertEqual(await fileSystem.readBytes(`${directory}/target`), ALL_BYTES);
  },

  'removes a directory with its contents': async ({fileSystem}, directory) => {
    await fileSystem.createDirectory(`${directory}/a/b`);
    await fileSystem.writeBytes(`${directory}/a/b/file`, ALL_BYTES);
    await fileSystem.removePath(`${directory}/a`);
    assertEqual(await fileSystem.getFileSize(`${directory}/a/b/file`), null);
  },

  'rejects a read of a missing file': ({fileSystem}, directory) =>
    assertRejects(fileSystem.readBytes(`${directory}/missing`), /ENOENT/),

  'reports free space': async ({fileSystem}) => {
    assertEqual((await fileSystem.getFreeByteCount()) > 0, true);
  },
};
