export const en = {
  activities: {
    one: 'Activity',
    empty: 'No upcoming activities',
    emptyHint: 'New activities show here when staff have planned them.',
    add: 'Add activity',
    new: 'New activity',
    edit: 'Edit activity',
    title: 'Title',
    place: 'Place',
    capacity: 'Number of spots',
    capacityHint: 'Leave it empty if there is room for everyone.',
    unlimited: 'Room for everyone',
    freeSpots_one: '{{freeSpots}} of {{count}} spot free',
    freeSpots_other: '{{freeSpots}} of {{count}} spots free',
    participantAway: 'Away that day',
    deleteMessage: 'Everyone who is signed up is told.',
  },
};

export const da: typeof en = {
  activities: {
    one: 'Aktivitet',
    empty: 'Ingen kommende aktiviteter',
    emptyHint: 'Nye aktiviteter vises her, når personalet har planlagt dem.',
    add: 'Tilføj aktivitet',
    new: 'Ny aktivitet',
    edit: 'Rediger aktivitet',
    title: 'Titel',
    place: 'Sted',
    capacity: 'Antal pladser',
    capacityHint: 'Lad feltet stå tomt, hvis der er plads til alle.',
    unlimited: 'Plads til alle',
    freeSpots_one: '{{freeSpots}} af {{count}} plads tilbage',
    freeSpots_other: '{{freeSpots}} af {{count}} pladser tilbage',
    participantAway: 'Væk den dag',
    deleteMessage: 'Alle tilmeldte får besked.',
  },
};
