import { useId } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../theme/makeStyles';
import { radius, space, TARGET } from '../../theme/metrics';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldProps } from './FieldFrame';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  /** The full name for screen readers, where the label is cut short. */
  accessibilityLabel?: string;
}

export interface ChoicesProps<Value> extends FieldProps {
  options: readonly Choice<Value>[];
  disabled?: boolean;
}

interface Props<Value> extends ChoicesProps<Value> {
  role: 'radio' | 'checkbox';
  isChosen: (value: Value) => boolean;
  onPress: (value: Value) => void;
}

export function ChipGroup<Value>({ options, disabled, role, isChosen, onPress, ...frame }: Props<Value>) {
  const styles = useStyles();
  const noteId = useId();
  const brief = options.every(({ label }) => label.length <= 3);
  return (
    <FieldFrame {...frame} noteId={noteId}>
      <View
        role={role === 'radio' ? 'radiogroup' : 'group'}
        aria-label={frame.label}
        aria-describedby={frame.error || frame.hint ? noteId : undefined}
        style={[styles.group, brief && styles.briefGroup]}
      >
        {options.map((option) => {
          const on = isChosen(option.value);
          const icon = on && role === 'checkbox' && option.icon ? 'check' : option.icon;
          const ink = on ? 'onPrimary' : 'text';
          return (
            <Touchable
              key={String(option.value)}
              role={role}
              aria-checked={on}
              label={option.accessibilityLabel ?? option.label}
              accessibilityHint={frame.error}
              disabled={disabled}
              onPress={() => onPress(option.value)}
              style={[styles.chip, brief && styles.briefChip, on && styles.chosen]}
            >
              {icon && <Icon name={icon} size={20} color={ink} />}
              <Text variant="small" weight="semibold" color={ink} style={styles.label}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.button,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1, minWidth: 0 },
  // Just tight enough for a week to fit one line of an ordinary phone.
  briefGroup: { columnGap: 3 },
  briefChip: { paddingHorizontal: space.sm },
}));
