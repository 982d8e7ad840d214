import { getDocumentAsync } from 'expo-document-picker';
import { type ImagePickerResponse, launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { DOCUMENT_TYPE, fileKindOf } from '../fileKind';
import type { PickedFile, Pickers, PickResult } from '../types';
import { permissions } from './permissions';
import { recordCopy, removeCopies } from './pickedCopies';

function toPickedFile(part: { uri: string; name: string; type: string }, size?: number): PickedFile {
  return { name: part.name, kind: fileKindOf(part.type), size: size ?? null, uri: part.uri, part };
}

function toResult({ assets = [], errorCode, errorMessage }: ImagePickerResponse): PickResult {
  if (errorCode === 'permission') return 'denied';
  if (errorCode) throw new Error(`The image picker failed with errorCode ${errorCode}: ${errorMessage}`);
  return assets.flatMap(({ uri, fileName = 'photo.jpg', type = 'image/jpeg', fileSize }) =>
    uri ? toPickedFile({ uri, name: fileName, type }, fileSize) : [],
  );
}

async function recordCopies(result: PickResult): Promise<PickResult> {
  if (result !== 'denied') await Promise.allSettled(result.map(({ uri }) => recordCopy(uri)));
  return result;
}

export const pickers: Pickers = {
  // The system's own picker hands over only what is chosen, and so needs no permission.
  fromLibrary: ({ videos, several }) =>
    launchImageLibrary({
      mediaType: videos ? 'mixed' : 'photo',
      selectionLimit: several ? 0 : 1,
      // An iPhone then gives H.264 in place of HEVC, which some Android phones cannot play.
      assetRepresentationMode: 'compatible',
    })
      .then(toResult)
      .then(recordCopies),

  async fromCamera() {
    if (!(await permissions.request('camera'))) return 'denied';
    return recordCopies(toResult(await launchCamera({ mediaType: 'photo', saveToPhotos: false })));
  },

  async document() {
    const { assets } = await getDocumentAsync({ type: DOCUMENT_TYPE });
    const files = (assets ?? []).map(({ uri, name, size }) =>
      toPickedFile({ uri, name, type: DOCUMENT_TYPE }, size),
    );
    return recordCopies(files);
  },

  removeCopies,
};
