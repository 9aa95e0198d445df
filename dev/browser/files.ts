import type {Files, OutgoingFile} from '../../src/device/Files';
import {PlainError} from '../../src/training/PlainError';
import {announce} from './phoneEvents';

/** At this size and quality even pure noise stays under the 300 kB that a photo may take. */
const PHOTO_SIDE = 600;
const PHOTO_QUALITY = 0.7;

const chooseFiles = (options: Partial<HTMLInputElement>): Promise<File[]> =>
  new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, options, {type: 'file'});
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });

const resizedJpeg = async (file: File): Promise<string> => {
  const picture = await createImageBitmap(file).catch((error: unknown) => {
    throw new PlainError('This file is not a picture.', error);
  });
  const {width, height} = picture;
  const scale = Math.min(1, PHOTO_SIDE / width, PHOTO_SIDE / height);
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(width * scale);
  canvas.height = Math.ceil(height * scale);
  canvas
    .getContext('2d')
    ?.drawImage(picture, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', PHOTO_QUALITY).split(',')[1];
};

const download = (name: string, type: string): OutgoingFile => {
  const pieces: Blob[] = [];
  return {
    append: async bytes => {
      pieces.push(new Blob([bytes as BlobPart]));
    },
    share: async () => {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob(pieces, {type}));
      link.download = name;
      link.click();
      URL.revokeObjectURL(link.href);
    },
    discard: async () => {
      pieces.length = 0;
    },
  };
};

/** A shared file is downloaded, and shared text goes to the panel. */
export const browserFiles: Files = {
  pickFiles: async () =>
    (await chooseFiles({multiple: true})).map(file => ({
      name: file.name,
      size: file.size,
      read: async () => new Uint8Array(await file.arrayBuffer()),
    })),
  pickPhoto: async () => {
    const [file] = await chooseFiles({accept: 'image/*'});
    return file ? resizedJpeg(file) : null;
  },
  startFile: async (name, mimeType) => download(name, mimeType),
  shareText: async text => announce({kind: 'shareText', detail: text}),
};
