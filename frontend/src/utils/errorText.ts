import { readProblem } from '@dagsro/contract';
import { i18n } from '../i18n';
import { ApiError } from '../services/api/ApiError';

export function getProblemText(problem: string): string {
  const { name, limit } = readProblem(problem);
  return i18n.t(`problem.${name}`, { limit });
}

/** The translated message for `error`, for display outside a form field. */
export function getErrorText(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t('refusal.SERVER_ERROR');
  const [problem] = Object.values(error.fields);
  return problem ? getProblemText(problem) : i18n.t(`refusal.${error.code}`);
}
