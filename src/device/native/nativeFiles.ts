import type * as FileSystem from '@dr.pogodin/react-native-fs';
import type * as DocumentPicker from '@react-native-documents/picker';
import {byteLength, fromByteArray, toByteArray} from 'base64-js';
import type {launchImageLibrary} from 'react-native-image-picker';
import type Share from 'react-native-share';
import {PlainError} from '../../training/PlainError';
import {MAX_PHOTO_BYTES} from '../../training/records/horse';
import type {Files, OutgoingFile, PickedFile} from '../Files';

type Libraries = {
  fs: typeof FileSystem;
  documents: typeof DocumentPicker;
  pickImage: typeof launchImageLibrary;
  share: Pick<typeof Share, 'open'>;
};

/** Sharp in the largest circle that shows it. The picker leaves a PNG a PNG, and at this size that fits too. */
const PHOTO_PIXELS = 360;

/** A picked file may still be in a cloud drive, so it is read from a copy. */
const copyToCache = async (
  {documents}: Libraries,
  uri: string,
): Promise<string> => {
  const [copy] = await documents.keepLocalCopy({
    files: [{uri, fileName: 'picked'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new PlainError(
      'This file could not be opened. If it is in a cloud drive, download it first.',
      copy.copyError,
    );
  }
  return decodeURI(copy.localUri);
};

const pickedFile = (
  libraries: Libraries,
  {uri, name, size}: DocumentPicker.DocumentPickerResponse,
): PickedFile => {
  // iOS gives up its own copy in making ours, so that is done once.
  let path: string | undefined;
  return {
    name: name ?? 'Unnamed file',
    size,
    read: async () => {
      path ??= await copyToCache(libraries, uri);
      return toByteArray(await libraries.fs.readFile(path, 'base64'));
    },
  };
};

const pickFiles = async (libraries: Libraries): Promise<PickedFile[]> => {
  const {pick, isErrorWithCode, errorCodes} = libraries.documents;
  try {
    // No filter by type: phones know none for FIT and TCX.
    const picked = await pick({allowMultiSelection: true});
    return picked.map(document => pickedFile(libraries, document));
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return [];
    }
    throw new PlainError('Your files could not be shown. Try again.', error);
  }
};

const pickPhoto = async ({pickImage}: Libraries): Promise<string | null> => {
  const {didCancel, assets, errorMessage} = await pickImage({
    mediaType: 'photo',
    maxWidth: PHOTO_PIXELS,
    maxHeight: PHOTO_PIXELS,
    quality: 0.9,
    includeBase64: true,
    // Has iOS turn HEIC into JPEG.
    assetRepresentationMode: 'compatible',
  });
  if (didCancel) {
    return null;
  }
  const photo = assets?.[0]?.base64;
  if (!photo) {
    throw new PlainError(
      'This photo could not be opened. Choose another.',
      errorMessage,
    );
  }
  if (byteLength(photo) > MAX_PHOTO_BYTES) {
    throw new PlainError(
      'This picture cannot be made small enough. Choose a camera photo.',
    );
  }
  return photo;
};

const startFile = async (
  {fs, share}: Libraries,
  name: string,
  type: string,
): Promise<OutgoingFile> => {
  // The receiving app may read the file long after the sheet closes. The system clears this folder.
  const folder = `${fs.CachesDirectoryPath}/outgoing`;
  const fileName = name.replace(/[/\\:?#%]/g, '-');
  const path = `${folder}/${fileName}`;
  await fs.mkdir(folder);
  await fs.writeFile(path, '', 'base64');
  return {
    append: bytes => fs.appendFile(path, fromByteArray(bytes), 'base64'),
    share: async () => {
      await share.open({
        url: encodeURI(`file://${path}`),
        type,
        failOnCancel: false,
      });
    },
    discard: () => fs.unlink(path),
  };
};

export const nativeFiles = (libraries: Libraries): Files => ({
  pickFiles: () => pickFiles(libraries),
  pickPhoto: () => pickPhoto(libraries),
  startFile: (name, type) => startFile(libraries, name, type),
  shareText: async message => {
    await libraries.share.open({message, failOnCancel: false});
  },
});
