import type { FieldValues } from 'react-hook-form';
import type { ApiForm } from '../../hooks/useApiForm';
import type { RepeatValues } from './repeatValues';

/** The form values that appointments and tasks share. */
export interface PlanValues {
  id: string;
  /** Ignored on create. */
  version: number;
  title: string;
  picture: string;
  date: string;
  alsoFor: string[];
  repeat: RepeatValues;
}

export type PlanForm = ApiForm<PlanValues>;

/** Narrows `form` to the shared values. The cast is needed because react-hook-form's types are invariant. */
export function toPlanForm<Values extends PlanValues & FieldValues>(form: ApiForm<Values>): PlanForm {
  return form as unknown as PlanForm;
}
