/** A phone's files, by their address. */
export const files = new Map<string, string>();

export const Paths = { cache: 'file:///cache' };

export class File {
  uri: string;

  constructor(folder: string, name: string) {
    this.uri = `${folder}/${name}`;
  }

  write(content: Uint8Array): void {
    files.set(this.uri, Buffer.from(content).toString('latin1'));
  }
}

export const Directory = {
  pickDirectoryAsync: async () => ({
    createFile: (name: string) => new File('content://downloads', name),
  }),
};
