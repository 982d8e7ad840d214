export const en = {
  archive: {
    emptyTitle: 'No files yet',
    emptyHint: 'Keep photos, videos and documents here.',
    emptyHintForRelative: 'Files that are shared with you will show here.',
    add: 'Add file',
    edit: 'Edit file',
    filter: 'Show',
    allFiles: 'All files',
    file: 'File',
    fileRequired: 'Choose a file',
    chooseMedia: 'Choose photo or video',
    choosePdf: 'Choose PDF',
    removeFile: 'Remove file',
    titleHint: "Leave it empty to use the file's name.",
    destinationLabel: 'Who is it for',
    destination: { own: 'Me', citizen: 'A citizen', service: 'Whole service' },
    visibility: { private: 'Private', members: 'Staff', relatives: 'Staff and relatives' },
    theCitizen: 'the citizen',
    audience: {
      onlyYou: 'Only you can see it.',
      youAndUploader: 'Only you and the staff member who added it can see it.',
      youAndOwner: 'Only you and {{name}} can see it.',
      own: {
        members: 'You and all staff at {{serviceName}} can see it.',
        relatives: 'You, your own relatives and all staff at {{serviceName}} can see it.',
      },
      citizen: {
        members: 'All staff at {{serviceName}} and {{name}} can see it.',
        relatives: "All staff at {{serviceName}}, {{name}} and this citizen's own relatives can see it.",
      },
      service: {
        members: 'All citizens and staff at {{serviceName}} can see it.',
        relatives: 'All citizens, staff and relatives at {{serviceName}} can see it.',
      },
    },
  },
};

export const da: typeof en = {
  archive: {
    emptyTitle: 'Ingen filer endnu',
    emptyHint: 'Gem fotos, videoer og dokumenter her.',
    emptyHintForRelative: 'Her kommer de filer, der bliver delt med dig.',
    add: 'Tilføj fil',
    edit: 'Rediger fil',
    filter: 'Vis',
    allFiles: 'Alle filer',
    file: 'Fil',
    fileRequired: 'Vælg en fil',
    chooseMedia: 'Vælg foto eller video',
    choosePdf: 'Vælg PDF',
    removeFile: 'Fjern fil',
    titleHint: 'Lad feltet stå tomt for at bruge filens navn.',
    destinationLabel: 'Hvem er den til',
    destination: { own: 'Mig', citizen: 'En borger', service: 'Hele tilbuddet' },
    visibility: { private: 'Privat', members: 'Personale', relatives: 'Personale og pårørende' },
    theCitizen: 'borgeren',
    audience: {
      onlyYou: 'Kun du kan se den.',
      youAndUploader: 'Kun du og den medarbejder, der tilføjede den, kan se den.',
      youAndOwner: 'Kun du og {{name}} kan se den.',
      own: {
        members: 'Du og hele personalet i {{serviceName}} kan se den.',
        relatives: 'Du, dine egne pårørende og hele personalet i {{serviceName}} kan se den.',
      },
      citizen: {
        members: 'Hele personalet i {{serviceName}} og {{name}} kan se den.',
        relatives: 'Hele personalet i {{serviceName}}, {{name}} og borgerens egne pårørende kan se den.',
      },
      service: {
        members: 'Alle borgere og medarbejdere i {{serviceName}} kan se den.',
        relatives: 'Alle borgere, medarbejdere og pårørende i {{serviceName}} kan se den.',
      },
    },
  },
};
