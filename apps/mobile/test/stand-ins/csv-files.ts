/** A picker that is backed out of until it is offered a file, and a folder held in memory. */
export function createCsvFiles() {
  const written = new Map<string, string>();
  const pick = jest.fn(async () => null);
  return {
    pick,
    write(name: string, bytes: ArrayBuffer) {
      const uri = `file:///cache/${name}`;
      written.set(uri, Buffer.from(bytes).toString());
      return uri;
    },
    erase: async () => written.clear(),

    /** What the lifter picks next. */
    offer(contents: string | Buffer) {
      const { buffer } = new Uint8Array(Buffer.from(contents));
      const file = {
        name: 'workouts.csv',
        size: buffer.byteLength,
        arrayBuffer: async () => buffer,
      };
      pick.mockResolvedValueOnce(file);
    },
    read: (uri: string) => written.get(uri),
  };
}
