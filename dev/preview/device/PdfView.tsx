import { useEffect, useEffectEvent, useState } from 'react';
import type { DeviceViews } from '../../../frontend/src/services/device/types';
import { fill } from './fill';

async function download(uri: string, signal: AbortSignal) {
  const response = await fetch(uri, { signal });
  if (!response.ok) throw new Error(`The document was refused with ${response.status}`);
  return response.blob();
}

export const PdfView: DeviceViews['Pdf'] = ({ uri, label, onError }) => {
  const [address, setAddress] = useState<string>();
  const fail = useEffectEvent(onError);

  // A frame does not tell when its address fails, so the file is fetched first.
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    download(uri, signal).then(
      (file) => {
        const created = URL.createObjectURL(file);
        signal.addEventListener('abort', () => URL.revokeObjectURL(created));
        setAddress(created);
      },
      () => signal.aborted || fail(),
    );
    return () => controller.abort();
  }, [uri]);

  return <iframe title={label} src={address} style={fill} />;
};
