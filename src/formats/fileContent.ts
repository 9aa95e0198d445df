import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';
import {Gunzip} from 'fflate';
import {PlainError} from '../training/PlainError';
import type {Progress} from './Progress';
import {damaged, MAX_FILE_BYTES, tooLarge, wrongKind} from './refusals';

export type FileKind = 'gpx' | 'tcx' | 'fit' | 'csv';
export type FileContent = {kind: FileKind; bytes: Uint8Array};

const HEAD_BYTES = 65_536;
/** Deflate expands at most a thousandfold, so one piece cannot go far past the limit. */
const GZIP_PIECE_BYTES = 16_384;

const holds = (bytes: Uint8Array, at: number, mark: string): boolean =>
  [...mark].every((sign, index) => bytes[at + index] === sign.charCodeAt(0));

const gunzip = async (
  packed: Uint8Array,
  progress: Progress,
): Promise<Uint8Array> => {
  const pieces: {piece: Uint8Array; at: number}[] = [];
  let size = 0;
  const stream = new Gunzip(piece => {
    pieces.push({piece, at: size});
    size += piece.length;
  });
  for (let from = 0; from < packed.length; from += GZIP_PIECE_BYTES) {
    const to = from + GZIP_PIECE_BYTES;
    try {
      stream.push(packed.subarray(from, to), to >= packed.length);
    } catch (error) {
      throw damaged('it is cut off or does not unpack', error);
    }
    if (size > MAX_FILE_BYTES) {
      throw tooLarge();
    }
    await progress(0);
  }
  const bytes = new Uint8Array(size);
  pieces.forEach(({piece, at}) => bytes.set(piece, at));
  return bytes;
};

const xmlKind = (head: string): FileKind => {
  const root = /<(?:[\w.-]+:)?(gpx|TrainingCenterDatabase)\b/.exec(head);
  if (!root) {
    throw wrongKind(
      /<html/i.test(head)
        ? 'This file is a web page.'
        : 'This file is XML of another kind.',
    );
  }
  return root[1] === 'gpx' ? 'gpx' : 'tcx';
};

const isBinary = (head: string): boolean => {
  const start = [...head.slice(0, 1000)];
  const controls = start.filter(sign => sign < ' ' && !/\s/.test(sign));
  return controls.length > start.length / 20;
};

const kindOf = (bytes: Uint8Array): FileKind => {
  if (holds(bytes, 8, '.FIT')) {
    return 'fit';
  }
  const head = legacyHookDecode(bytes.subarray(0, HEAD_BYTES)).trim();
  const zipped = holds(bytes, 0, 'PK\x03\x04');
  if (
    holds(bytes, 0, '\xD0\xCF\x11\xE0') ||
    (zipped && /xl\/|spreadsheet|\.iwa/.test(head))
  ) {
    throw new PlainError(
      'This file is a spreadsheet workbook. Save it as CSV and choose that.',
    );
  }
  if (zipped) {
    throw new PlainError(
      'This file is a zip archive. Unpack it and choose the files in it.',
    );
  }
  if (head === '') {
    throw new PlainError('This file is empty.');
  }
  if (head.startsWith('<')) {
    return xmlKind(head);
  }
  if (/^(\{|\[\s*\{|%PDF)/.test(head) || isBinary(head)) {
    throw wrongKind('This file is not a ride or a log.');
  }
  return 'csv';
};

/** Unpacks a file if it is gzipped, and tells its kind from what it holds. */
export const contentOf = async (
  file: Uint8Array,
  progress: Progress,
): Promise<FileContent> => {
  if (file.length > MAX_FILE_BYTES) {
    throw tooLarge();
  }
  const gzipped = holds(file, 0, '\x1F\x8B');
  const bytes = gzipped ? await gunzip(file, progress) : file;
  return {kind: kindOf(bytes), bytes};
};
