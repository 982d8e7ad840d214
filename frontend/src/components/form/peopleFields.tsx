import { useState, type ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePeople } from '../../hooks/usePeople';
import { toggleValue } from '../../utils/collections';
import { Avatar } from '../Avatar';
import type { FieldProps } from '../inputs/FieldFrame';
import { PeopleSheet, type PeopleFilterProps } from './PeopleSheet';
import { PickerBox } from './PickerBox';
import { useField, type FieldBinding } from './useField';

type LabelProps = Pick<FieldProps, 'label' | 'hint'>;
type SheetProps = Omit<ComponentProps<typeof PeopleSheet>, 'title' | 'onClose'>;

export function PeoplePicker({ label, hint, error, ...sheet }: LabelProps & SheetProps & { error?: string }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const selectedPeople =
    usePeople(sheet.serviceId).data?.filter(({ id }) => sheet.selectedIds.includes(id)) ?? [];
  const placeholder = (sheet.selectedIds.length === 0 && sheet.noneLabel) || t('common.choose');
  return (
    <>
      <PickerBox
        label={label}
        hint={hint}
        error={error}
        text={selectedPeople.map(({ displayName }) => displayName).join(', ') || placeholder}
        leading={
          selectedPeople.length === 1 && selectedPeople[0] && <Avatar person={selectedPeople[0]} size={32} />
        }
        onPress={() => setOpen(true)}
      />
      {open && <PeopleSheet {...sheet} title={label} onClose={() => setOpen(false)} />}
    </>
  );
}

export function PersonField<Values extends FieldValues>({
  form,
  name,
  ...props
}: FieldBinding<Values, string | null> & LabelProps & PeopleFilterProps & { noneLabel?: string }) {
  const { value, onChange, error } = useField<Values, string | null>({ form, name }).input;
  return <PeoplePicker {...props} error={error} selectedIds={value ? [value] : []} onSelect={onChange} />;
}

export function PeopleField<Values extends FieldValues>({
  form,
  name,
  ...props
}: FieldBinding<Values, string[]> & LabelProps & PeopleFilterProps) {
  const { value, onChange, error } = useField<Values, string[]>({ form, name }).input;
  const members = usePeople(props.serviceId).data ?? [];
  function togglePerson(id: string | null): void {
    // The sheet cannot deselect someone who has left the service, so a refused selection drops them here.
    const selectedIds = error
      ? value.filter((userId) => members.some((member) => member.id === userId))
      : value;
    if (id) onChange(toggleValue(selectedIds, id));
  }
  return <PeoplePicker {...props} multiple error={error} selectedIds={value} onSelect={togglePerson} />;
}
