import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Pdf from 'react-native-pdf';
import type { DeviceViews } from '../types';
import { fill } from './fill';

const FOLDER = `${BlobUtil.fs.dirs.CacheDir}/open-documents`;

const remove = (path: string) => BlobUtil.fs.unlink(path).catch(() => {});

/** Removes the copy of a document that was open when the app was last ended. */
export const removeLeftoverDocuments = () => remove(FOLDER);

/** react-native-pdf never deletes what it downloads, so it is given a copy that goes when the view does. */
function useTemporaryCopy(uri: string, onError: () => void) {
  const [copy, setCopy] = useState<string | null>(null);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    let wanted = true;
    const path = `${FOLDER}/${randomUUID()}.pdf`;
    const download = BlobUtil.config({ path }).fetch('GET', uri);
    const arrived = download.then((response) => response.info().status === 200).catch(() => false);
    void arrived.then((whole) => wanted && (whole ? setCopy(path) : fail()));
    return () => {
      wanted = false;
      setCopy(null);
      download.cancel();
      void arrived.then(() => remove(path));
    };
  }, [uri]);

  return copy;
}

export const PdfView: DeviceViews['Pdf'] = ({ uri, label, onError }) => {
  const copy = useTemporaryCopy(uri, onError);
  return (
    <View accessibilityLabel={label} style={fill}>
      {copy ? (
        <Pdf source={{ uri: `file://${copy}` }} trustAllCerts={false} onError={onError} style={fill} />
      ) : (
        <ActivityIndicator size="large" style={fill} />
      )}
    </View>
  );
};
