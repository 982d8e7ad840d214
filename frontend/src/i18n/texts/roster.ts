export const en = {
  roster: {
    section: { now: 'On shift now', later: 'Later today', ended: 'Earlier today' },
    empty: 'No shifts on this day',
    emptyToday: 'No shifts for the rest of today',
    emptyHint: 'The staff who are at work will show here.',
    add: 'Add shift',
    new: 'New shift',
    edit: 'Edit shift',
    staffMember: 'Staff member',
    department: 'Department',
    nightUntil: 'Night, until {{weekday}}',
    nightFrom: 'Night, from {{weekday}}',
    shiftTitle: 'Shift {{time}}, {{name}}',
    deleteMessage: 'The shift is removed from the duty roster and from My day.',
  },
};

export const da: typeof en = {
  roster: {
    section: { now: 'På vagt nu', later: 'Senere i dag', ended: 'Tidligere i dag' },
    empty: 'Ingen vagter denne dag',
    emptyToday: 'Ingen vagter resten af dagen',
    emptyHint: 'Her kan du se, hvem der er på arbejde.',
    add: 'Tilføj vagt',
    new: 'Ny vagt',
    edit: 'Rediger vagt',
    staffMember: 'Medarbejder',
    department: 'Afdeling',
    nightUntil: 'Nattevagt til {{weekday}}',
    nightFrom: 'Nattevagt fra {{weekday}}',
    shiftTitle: 'Vagt {{time}}, {{name}}',
    deleteMessage: 'Vagten fjernes fra vagtplanen og fra Min dag.',
  },
};
