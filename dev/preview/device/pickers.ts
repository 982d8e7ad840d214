import { DOCUMENT_TYPE, fileKindOf } from '../../../frontend/src/services/device/fileKind';
import type { PickedFile, Pickers } from '../../../frontend/src/services/device/types';

const toPickedFile = (file: File): PickedFile => ({
  name: file.name,
  kind: fileKindOf(file.type),
  size: file.size,
  uri: URL.createObjectURL(file),
  part: file,
});

function chooseFiles(options: { accept: string; multiple?: boolean; capture?: string }) {
  return new Promise<PickedFile[]>((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true }, options);
    const finish = () => {
      input.remove();
      resolve(Array.from(input.files ?? [], toPickedFile));
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    document.body.append(input);
    input.click();
  });
}

export const pickers: Pickers = {
  fromLibrary: ({ videos, several }) =>
    chooseFiles({ accept: videos ? 'image/*,video/*' : 'image/*', multiple: several }),
  fromCamera: () => chooseFiles({ accept: 'image/*', capture: 'environment' }),
  document: () => chooseFiles({ accept: DOCUMENT_TYPE }),
  // A browser makes no copies.
  removeCopies: async () => {},
};
