export const en = {
  controls: {
    back: 'Back',
    close: 'Close',
    cancel: 'Cancel',
    loading: 'Loading',
    todayIs: 'Today, {{date}}',
    progress: '{{value}} of {{total}}',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    clearSearch: 'Clear search',
    chooseDate: 'Choose a date',
    openCalendar: 'Open calendar',
    chooseTime: 'Choose a time: {{label}}',
    dateExample: 'dd/mm/yyyy',
    timeExample: 'hh:mm',
  },
};

export const da: typeof en = {
  controls: {
    back: 'Tilbage',
    close: 'Luk',
    cancel: 'Annuller',
    loading: 'Henter',
    todayIs: 'I dag, {{date}}',
    progress: '{{value}} af {{total}}',
    showPassword: 'Vis adgangskode',
    hidePassword: 'Skjul adgangskode',
    clearSearch: 'Ryd søgning',
    chooseDate: 'Vælg en dato',
    openCalendar: 'Åbn kalender',
    chooseTime: 'Vælg et klokkeslæt: {{label}}',
    dateExample: 'dd.mm.åååå',
    timeExample: 'tt:mm',
  },
};
