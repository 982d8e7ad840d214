const languages = { da: 'Dansk', en: 'English' };

export const en = {
  settings: {
    language: 'Language',
    languages,
    theme: 'Theme',
    themes: { system: 'As the device', light: 'Light', dark: 'Dark' },
    account: 'Account',
  },
};

export const da: typeof en = {
  settings: {
    language: 'Sprog',
    languages,
    theme: 'Tema',
    themes: { system: 'Som enheden', light: 'Lyst', dark: 'Mørkt' },
    account: 'Konto',
  },
};
