/** Every function here skips the falsy parts. */
type TextPart = string | false | null | undefined;

/** Joins the details of one visible line. */
export const joinDetails = (parts: TextPart[]) => parts.filter(Boolean).join(' · ');

/** Joins the parts of an accessibility label. */
export const joinLabelParts = (parts: TextPart[]) => parts.filter(Boolean).join(', ');

/** A full stop after each part makes the synthesizer pause. */
export function joinSentences(parts: TextPart[]): string {
  return parts.flatMap((part) => (part ? (/[.!?]$/.test(part) ? part : `${part}.`) : [])).join(' ');
}
