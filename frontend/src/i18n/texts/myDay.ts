export const en = { myDay: { emptyToday: 'Nothing planned today' } };

export const da: typeof en = { myDay: { emptyToday: 'Intet planlagt i dag' } };
