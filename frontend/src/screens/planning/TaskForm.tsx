import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField, DateField, SwitchField, TextField, TimeField } from '../../components/form/fields';
import { PersonField } from '../../components/form/peopleFields';
import { Notice } from '../../components/Notice';
import { useMemberSubtitle } from '../../hooks/useMemberSubtitle';
import { FormScreen } from '../../layouts/FormScreen';
import { AlsoForField } from './AlsoForField';
import { OptionalFields } from './OptionalFields';
import { toPlanForm } from './planValues';
import { RepeatFields } from './RepeatFields';
import { StepsField } from './StepsField';
import { TaskDepartmentField } from './TaskDepartmentField';
import { listAllowedKinds, type TaskDraft } from './taskValues';
import { TitleFields } from './TitleFields';
import { useTaskForm } from './useTaskForm';

export function TaskForm({ title, task }: { title: string; task: TaskDraft }) {
  const { t } = useTranslation();
  const { serviceId } = task;
  const isNew = task.version === undefined;
  const form = useTaskForm(task);
  const planForm = toPlanForm(form);
  const [kind, citizenId] = useWatch({ control: form.control, name: ['kind', 'citizenId'] });
  const isCitizenFixed = !isNew && kind === 'own';
  const subtitle = useMemberSubtitle(serviceId, isCitizenFixed ? citizenId : null);

  return (
    <FormScreen title={title} subtitle={subtitle} form={form}>
      {task.seriesId && task.status !== 'open' && <Notice tone="sky" text={t('taskForm.closed')} />}
      <TitleFields form={planForm} defaultPicture="task" autoFocus={isNew} />
      {!isCitizenFixed && (
        <ChoiceField
          form={form}
          name="kind"
          label={t('taskForm.kindLabel')}
          hint={t(`taskForm.kindHint.${kind}`)}
          options={listAllowedKinds(task).map((value) => ({ value, label: t(`taskForm.kind.${value}`) }))}
        />
      )}
      {!isCitizenFixed && kind !== 'house' && (
        <PersonField
          form={form}
          name="citizenId"
          serviceId={serviceId}
          roles={['citizen']}
          label={t('role.citizen')}
        />
      )}
      {isNew && kind !== 'house' && <AlsoForField form={planForm} serviceId={serviceId} />}
      <DateField form={form} name="date" label={t('timeSpan.date')} />
      <TimeField form={form} name="dueTime" label={t('taskForm.time')} placeholder={t('taskForm.anyTime')} />
      <RepeatFields form={planForm} isSeries={Boolean(task.seriesId)} />
      {kind !== 'own' && (
        <PersonField
          form={form}
          name="assigneeUserId"
          serviceId={serviceId}
          roles={['staff']}
          label={t('taskForm.assignee')}
          noneLabel={t('taskForm.noAssignee')}
        />
      )}
      <TaskDepartmentField
        form={form}
        serviceId={serviceId}
        citizenId={kind === 'house' ? null : citizenId}
      />
      <StepsField form={form} />
      <OptionalFields label={t('taskForm.more')} hasValue={Boolean(task.instructions || task.important)}>
        <TextField
          multiline
          form={form}
          name="instructions"
          label={t('taskForm.instructions')}
          hint={t(kind === 'own' ? 'taskForm.citizenCanRead' : 'planning.staffOnly')}
        />
        <SwitchField form={form} name="important" label={t('taskForm.important')} />
      </OptionalFields>
    </FormScreen>
  );
}
