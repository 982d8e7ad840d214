export const getFirstName = (displayName: string) => displayName.split(/\s+/)[0] ?? displayName;
