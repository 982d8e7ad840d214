import { clockTimeIn, dateIn } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { DateField, TimeField } from '../../components/form/fields';
import type { FieldBinding } from '../../components/form/useField';
import type { ApiForm } from '../../hooks/useApiForm';

type DeadlineValues = ReturnType<typeof getDeadlineValues>;

/** `deadlineDate` is blank for a deadline on the item's `date`, so that it follows a change of that date. */
export function getDeadlineValues(deadline: string | null, date: string, timeZone: string) {
  if (deadline === null) return { deadlineDate: '', deadlineTime: '' };
  const deadlineDate = dateIn(deadline, timeZone);
  return {
    deadlineDate: deadlineDate === date ? '' : deadlineDate,
    deadlineTime: clockTimeIn(deadline, timeZone),
  };
}

export function DeadlineFields<Values extends DeadlineValues>({ form }: { form: ApiForm<Values> }) {
  // TypeScript cannot resolve the field paths of a generic `Values`.
  type Name = FieldBinding<Values, string>['name'];
  const { t } = useTranslation();
  return (
    <>
      <TimeField
        form={form}
        name={'deadlineTime' as Name}
        label={t('signup.deadlineTime')}
        hint={t('signup.deadlineTimeHint')}
      />
      <DateField
        form={form}
        name={'deadlineDate' as Name}
        label={t('signup.deadlineDate')}
        hint={t('signup.deadlineDateHint')}
      />
    </>
  );
}
