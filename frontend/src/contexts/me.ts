import type { Me } from '@dagsro/contract';
import { createRequiredContext } from './createRequiredContext';

/** The signed-in user. Signed-in screens render only after it has loaded. */
export const [MeContext, useMe] = createRequiredContext<Me>('user');
