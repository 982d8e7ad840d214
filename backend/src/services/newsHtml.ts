import { isAllowedLink } from '@dagsro/contract';
import sanitizeHtml from 'sanitize-html';
import { invalid } from '../refusal';

/** The subset of HTML that the app's editor can represent. Other elements are unwrapped or dropped. */
const OPTIONS: sanitizeHtml.IOptions = {
  allowedTags: ['p', 'br', 'h2', 'strong', 'ul', 'ol', 'li', 'a'],
  allowedAttributes: { a: ['href'], li: ['value'] },
  nestingLimit: 20,
  transformTags: {
    b: 'strong',
    div: 'p',
    h1: 'h2',
    h3: 'h2',
    h4: 'h2',
    h5: 'h2',
    h6: 'h2',
  },
  exclusiveFilter: ({ tag, attribs }) => tag === 'a' && !isAllowedLink(attribs.href ?? '') && 'excludeTag',
};

/** Returns the sanitized `bodyHtml`. Refuses a body that has no text left. */
export function sanitizeNewsBody(bodyHtml: string): string {
  const sanitizedHtml = sanitizeHtml(bodyHtml, OPTIONS);
  if (sanitizeHtml(sanitizedHtml, { allowedTags: [] }).trim() === '') throw invalid({ bodyHtml: 'required' });
  return sanitizedHtml;
}
