export const getFirstName = (displayName: string) => displayName.split(/\s+/)[0] ?? displayName;

/** The initials of the first and last word. A `name` without letters or digits gives its first character. */
export function getInitials(name: string): string {
  const [firstInitial, ...otherInitials] = name
    .split(/\s+/)
    .flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  if (!firstInitial) return [...name][0] ?? '';
  return (firstInitial + (otherInitials.at(-1) ?? '')).toUpperCase();
}
