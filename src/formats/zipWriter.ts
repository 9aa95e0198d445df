import {Deflate, strToU8, Zip, ZipPassThrough} from 'fflate';

/** Adds a piece to the end of a file. Text is written as UTF-8. */
type Write = (piece: string | Uint8Array) => Promise<void>;

/** Writes one whole file, piece by piece. */
export type Fill<T = void> = (write: Write) => Promise<T>;

export type AddEntry = (path: string, fill: Fill) => Promise<void>;

export const asBytes = (piece: string | Uint8Array): Uint8Array =>
  typeof piece === 'string' ? strToU8(piece) : piece;

const DEFLATED = 8;

/** fflate's own ZipDeflate keeps 200 kB for each entry until the archive ends. This lets go. */
class DeflatedEntry extends ZipPassThrough {
  compression = DEFLATED;
  private open: {stream?: Deflate} = {
    stream: new Deflate({level: 1}, (data, last) =>
      this.ondata(null, data, last),
    ),
  };

  protected process(chunk: Uint8Array, last: boolean): void {
    this.open.stream?.push(chunk, last);
    if (last) {
      delete this.open.stream;
    }
  }
}

/** Writes a zip archive as its entries come, so that none is whole in memory. */
export const writeZip = async <T>(
  write: Write,
  fill: (add: AddEntry) => Promise<T>,
): Promise<T> => {
  const ready: Uint8Array[] = [];
  let failure: Error | null = null;
  const zip = new Zip((error, data) => {
    failure ??= error;
    ready.push(data);
  });
  const drain = async (): Promise<void> => {
    if (failure) {
      throw failure;
    }
    for (const data of ready.splice(0)) {
      await write(data);
    }
  };
  const result = await fill(async (path, fillEntry) => {
    const entry = new DeflatedEntry(path);
    zip.add(entry);
    await fillEntry(piece => {
      entry.push(asBytes(piece));
      return drain();
    });
    entry.push(new Uint8Array(0), true);
    await drain();
  });
  zip.end();
  await drain();
  return result;
};
