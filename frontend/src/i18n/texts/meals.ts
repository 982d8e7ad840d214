export const en = {
  meals: {
    empty: 'No meals on this day',
    emptyHint: 'The menu shows here when staff have added it.',
    add: 'Add meal',
    new: 'New meal',
    edit: 'Edit meal',
    servedAt: 'Served at {{time}}',
    servingTime: 'Serving time',
    allergens: 'Allergens',
    contains: 'Contains',
    away: 'You are away that day, so you are not counted.',
    participantAway: 'Away, not counted',
    deleteMessage: 'Its sign-ups are deleted too. Citizens who have it in their coming week are told.',
  },
  allergen: {
    gluten: 'Gluten', crustaceans: 'Crustaceans', eggs: 'Eggs', fish: 'Fish', peanuts: 'Peanuts', soy: 'Soy', milk: 'Milk',
    nuts: 'Nuts', celery: 'Celery', mustard: 'Mustard', sesame: 'Sesame', sulphites: 'Sulphites', lupin: 'Lupin', molluscs: 'Molluscs',
  },
};

export const da: typeof en = {
  meals: {
    empty: 'Ingen måltider denne dag',
    emptyHint: 'Menuen vises her, når personalet har lagt den ind.',
    add: 'Tilføj måltid',
    new: 'Nyt måltid',
    edit: 'Rediger måltid',
    servedAt: 'Serveres kl. {{time}}',
    servingTime: 'Serveres kl.',
    allergens: 'Allergener',
    contains: 'Indeholder',
    away: 'Du er væk den dag, så du tæller ikke med.',
    participantAway: 'Væk, tæller ikke med',
    deleteMessage: 'Tilmeldingerne slettes også. Borgere, der har måltidet i den kommende uge, får besked.',
  },
  allergen: {
    gluten: 'Gluten', crustaceans: 'Krebsdyr', eggs: 'Æg', fish: 'Fisk', peanuts: 'Jordnødder', soy: 'Soja', milk: 'Mælk',
    nuts: 'Nødder', celery: 'Selleri', mustard: 'Sennep', sesame: 'Sesam', sulphites: 'Sulfitter', lupin: 'Lupin', molluscs: 'Bløddyr',
  },
};
