const languages = { da: 'Dansk', en: 'English' };

export const en = {
  settings: {
    myProfile: 'My profile',
    administration: 'Administration',
    invitations: 'Invitations',
    preferences: 'Preferences',
    language: 'Language',
    languages,
    theme: 'Theme',
    themes: { system: 'Match device', light: 'Light', dark: 'Dark' },
    textSize: 'Text size',
    textSizes: { normal: 'Normal', large: 'Large', largest: 'Largest' },
    notifyMe: 'Notify me about',
    switches: {
      changes: 'Changes to my day',
      tasks: 'Tasks given to me',
      messages: 'New messages',
      calls: 'Missed calls',
    },
    account: 'Account',
  },
  biometrics: {
    title: 'Biometric unlock',
    hint: 'Use your face or fingerprint when Dagsro starts. Your password always works too',
    unavailable: 'Set up face or fingerprint on this device first',
    notChanged: 'Biometric unlock was not changed',
    unlock: 'Unlock',
    retry: 'Use face or fingerprint',
    failed: 'That did not unlock Dagsro. Try again, or use your password',
  },
  credits: {
    title: 'Credits',
    openLink: '{{label}}, opens in the browser',
    pictures: {
      title: 'Pictures',
      text: 'The pictures are designed by OpenMoji, the open-source emoji and icon project, and licensed under CC BY-SA 4.0. They have been renamed and converted to PNG, and are shared under the same licence.',
    },
    font: {
      title: 'Typeface',
      text: 'Pretendard is designed by Kil Hyung-jin and licensed under the SIL Open Font License 1.1.',
    },
    icons: {
      title: 'Icons',
      text: 'Material Design Icons are made by Pictogrammers and licensed under the Apache License 2.0.',
    },
  },
};

export const da: typeof en = {
  settings: {
    myProfile: 'Min profil',
    administration: 'Administration',
    invitations: 'Invitationer',
    preferences: 'Tilpas appen',
    language: 'Sprog',
    languages,
    theme: 'Tema',
    themes: { system: 'Følg enheden', light: 'Lyst', dark: 'Mørkt' },
    textSize: 'Tekststørrelse',
    textSizes: { normal: 'Normal', large: 'Stor', largest: 'Størst' },
    notifyMe: 'Giv mig besked om',
    switches: {
      changes: 'Ændringer i min dag',
      tasks: 'Opgaver til mig',
      messages: 'Nye beskeder',
      calls: 'Ubesvarede opkald',
    },
    account: 'Konto',
  },
  biometrics: {
    title: 'Biometrisk oplåsning',
    hint: 'Brug ansigt eller fingeraftryk, når Dagsro starter. Din adgangskode virker altid også',
    unavailable: 'Opsæt først ansigt eller fingeraftryk på denne enhed',
    notChanged: 'Biometrisk oplåsning blev ikke ændret',
    unlock: 'Lås op',
    retry: 'Brug ansigt eller fingeraftryk',
    failed: 'Dagsro blev ikke låst op. Prøv igen, eller brug din adgangskode',
  },
  credits: {
    title: 'Licenser',
    openLink: '{{label}}, åbner i browseren',
    pictures: {
      title: 'Billeder',
      text: 'Billederne er tegnet af OpenMoji, et open source-projekt for emojis og ikoner, og udgivet under CC BY-SA 4.0. De er omdøbt og konverteret til PNG og deles under samme licens.',
    },
    font: {
      title: 'Skrifttype',
      text: 'Pretendard er tegnet af Kil Hyung-jin og udgivet under SIL Open Font License 1.1.',
    },
    icons: {
      title: 'Ikoner',
      text: 'Material Design Icons er lavet af Pictogrammers og udgivet under Apache License 2.0.',
    },
  },
};
