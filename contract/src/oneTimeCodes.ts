import { z } from 'zod';
import { LIMITS } from './limits';
import { problem } from './problems';

/** The lifetime of invitation and join codes. */
export const LONG_CODE_DAYS = 14;
/** The lifetime of sign-in and password reset codes. */
export const SHORT_CODE_MINUTES = 15;

/** A mailed code as people type or paste it. Letter case, whitespace and hyphens are ignored. */
export const oneTimeCode = z
  .string()
  .overwrite((value) => value.replace(/[\s-]/g, '').toUpperCase())
  .min(1)
  .length(LIMITS.codeLength, problem('codeLength', LIMITS.codeLength));
