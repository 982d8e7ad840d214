const POLICY = "default-src 'none'; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'";

/**
 * Forbids a document to run or load anything, and aims its links at a new window so that none replaces it.
 * A policy covers only what follows it, so it goes first.
 */
export const sealHtml = (html: string) =>
  `<!doctype html><meta http-equiv="Content-Security-Policy" content="${POLICY}"><base target="_blank">${html}`;
