import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { get, useForm, type DefaultValues, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../services/api/ApiError';
import { getErrorText } from '../utils/errorText';
import { useSendRequest, type SendRequest } from './useApiMutation';

interface Options<Values> {
  /** For an edit, derive these from a live query and include its `version`. */
  defaults: Values;
  /** Submits `values`. Resolve to false to keep the form open, for example after a dismissed dialog. */
  save(values: Values, sendRequest: SendRequest): Promise<unknown>;
}

interface SubmitError {
  cause: 'versionConflict' | 'invalidFields' | 'other';
  text: string;
}

export type ApiForm<Values extends FieldValues> = ReturnType<typeof useApiForm<Values>>;

/**
 * A form validated by the contract's schemas. Name its values after the endpoint's input fields, so that
 * client and server validation errors map to them. A failed submit never clears the draft.
 */
export function useApiForm<Values extends FieldValues>({ defaults, save }: Options<Values>) {
  const { t } = useTranslation();
  const sendRequest = useSendRequest();
  const form = useForm<Values>({ defaultValues: defaults as DefaultValues<Values> });
  const [submitError, setSubmitError] = useState<SubmitError | null>(null);
  const [status, setStatus] = useState<'editing' | 'saving' | 'saved'>('editing');
  const isSubmitting = useRef(false);
  const [blockerCount, setBlockerCount] = useState(0);
  const isBlocked = blockerCount > 0;
  /** Disables submit, for example during an upload, until the returned function is called. */
  const blockSubmit = useCallback(() => {
    setBlockerCount((count) => count + 1);
    return () => setBlockerCount((count) => count - 1);
  }, []);
  // formState is a proxy that tracks only the properties read before a change. keepDirtyValues needs dirtyFields.
  const { dirtyFields, errors, isDirty: differsFromDefaults } = form.formState;
  const isDirty = Object.keys(dirtyFields).length > 0 && differsFromDefaults;

  // After a version conflict, untouched fields and `version` take the latest server values.
  const mergeLatestDefaults = useEffectEvent(() => form.reset(defaults, { keepDirtyValues: true }));
  const latestDefaultsJson = submitError?.cause === 'versionConflict' ? JSON.stringify(defaults) : null;
  useEffect(() => {
    if (latestDefaultsJson) mergeLatestDefaults();
  }, [latestDefaultsJson]);

  function showSubmitError(error: unknown): void {
    const problems = Object.entries(error instanceof ApiError ? error.fields : {});
    const fieldErrors = problems.filter(([path]) => get(form.getValues(), path) !== undefined);
    fieldErrors.forEach(([path, message], index) =>
      form.setError(path as FieldPath<Values>, { message }, { shouldFocus: index === 0 }),
    );
    if (error instanceof ApiError && error.code === 'STALE')
      setSubmitError({ cause: 'versionConflict', text: t('common.staleDraft') });
    else if (fieldErrors.length > 0) setSubmitError({ cause: 'invalidFields', text: t('refusal.INVALID') });
    else setSubmitError({ cause: 'other', text: getErrorText(error) });
  }

  async function submitForm(): Promise<void> {
    if (isSubmitting.current || isBlocked) return;
    isSubmitting.current = true;
    form.clearErrors();
    setSubmitError(null);
    setStatus('saving');
    try {
      const result = await save(form.getValues(), sendRequest);
      setStatus(result === false ? 'editing' : 'saved');
    } catch (error) {
      setStatus('editing');
      showSubmitError(error);
    }
    isSubmitting.current = false;
  }

  const isCorrected = submitError?.cause === 'invalidFields' && Object.keys(errors).length === 0;
  return {
    ...form,
    status,
    isDirty: isDirty || isBlocked,
    isBlocked,
    blockSubmit,
    submitError: isCorrected ? null : submitError,
    submit: () => void submitForm(),
  };
}
