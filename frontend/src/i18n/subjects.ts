// Each subject's texts, with English and Danish side by side.
export * as controls from './texts/controls';
export * as errors from './texts/errors';
