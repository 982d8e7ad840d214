export const en = {
  files: {
    choosePhoto: 'Choose photo',
    takePhoto: 'Take photo',
    removePhoto: 'Remove photo',
    uploading: 'Uploading {{name}}',
    cancelUpload: 'Cancel upload of {{name}}',
    retry: 'Retry',
    couldNotPick: 'The file could not be read. Try another one',
    denied: {
      camera: 'Dagsro may not use the camera',
      library: 'Dagsro may not open your photos',
      hint: 'To add a photo this way, allow it in the settings of your phone. The rest of the app works without it.',
    },
    openSettings: 'Open settings',
    kind: { image: 'Photo', video: 'Video', document: 'PDF' },
    couldNotOpen: 'The file could not be opened',
    playVideo: 'Play video',
    previous: 'Previous',
    next: 'Next',
  },
};

export const da: typeof en = {
  files: {
    choosePhoto: 'Vælg foto',
    takePhoto: 'Tag foto',
    removePhoto: 'Fjern foto',
    uploading: 'Sender {{name}}',
    cancelUpload: 'Stop med at sende {{name}}',
    retry: 'Prøv igen',
    couldNotPick: 'Filen kunne ikke læses. Prøv en anden',
    denied: {
      camera: 'Dagsro må ikke bruge kameraet',
      library: 'Dagsro må ikke åbne dine fotos',
      hint: 'Giv lov i telefonens indstillinger, hvis du vil tilføje et foto på denne måde. Resten af appen virker uden.',
    },
    openSettings: 'Åbn indstillinger',
    kind: { image: 'Foto', video: 'Video', document: 'PDF' },
    couldNotOpen: 'Filen kunne ikke åbnes',
    playVideo: 'Afspil video',
    previous: 'Forrige',
    next: 'Næste',
  },
};
