export const en = { controls: { close: 'Close' } };

export const da: typeof en = { controls: { close: 'Luk' } };
