import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type SheetAction } from '../../components/ActionSheet';
import { TextInputBox } from '../../components/inputs/TextInputBox';
import { MenuButton } from '../../components/MenuButton';
import { getProblemText } from '../../utils/errorText';
import { PictureInputRow } from './PictureInputRow';
import type { StepValues } from './taskValues';

interface Props {
  step: StepValues;
  index: number;
  isLast: boolean;
  errors?: { title?: FieldError; picture?: FieldError };
  autoFocus: boolean;
  onChange: (changes: Partial<StepValues>) => void;
  onMove: (toIndex: number) => void;
  onRemove: () => void;
}

const getFieldErrorText = (error?: FieldError) => error?.message && getProblemText(error.message);

export function StepInput({ step, index, isLast, errors, autoFocus, onChange, onMove, onRemove }: Props) {
  const { t } = useTranslation();
  const number = index + 1;
  const label = t('stepsField.step', { number });
  const menuActions: SheetAction[] = [
    {
      label: t('stepsField.moveUp'),
      icon: 'arrow-up',
      disabled: index === 0,
      onPress: () => onMove(index - 1),
    },
    {
      label: t('stepsField.moveDown'),
      icon: 'arrow-down',
      disabled: isLast,
      onPress: () => onMove(index + 1),
    },
    { label: t('stepsField.remove'), icon: 'trash-can-outline', danger: true, onPress: onRemove },
  ];

  return (
    <PictureInputRow
      label={t('stepsField.picture', { number })}
      size={52}
      defaultPicture="task"
      title={step.title}
      value={step.picture}
      error={getFieldErrorText(errors?.picture)}
      onChange={(picture) => onChange({ picture })}
    >
      <TextInputBox
        hideLabel
        label={label}
        placeholder={label}
        autoFocus={autoFocus}
        value={step.title}
        error={getFieldErrorText(errors?.title)}
        onChange={(title) => onChange({ title })}
        action={
          <MenuButton
            color="secondary"
            label={t('stepsField.menu', { number })}
            title={step.title || label}
            actions={menuActions}
          />
        }
      />
    </PictureInputRow>
  );
}
