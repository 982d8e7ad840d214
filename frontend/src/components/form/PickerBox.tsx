import type { ReactNode } from 'react';
import { makeStyles } from '../../theme/makeStyles';
import { radius, space, TARGET } from '../../theme/metrics';
import { Icon } from '../Icon';
import { FieldFrame, type FieldProps } from '../inputs/FieldFrame';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props extends FieldProps {
  /** The display text of the current value. */
  text: string;
  leading?: ReactNode;
  onPress: () => void;
}

/** A pressable field, styled as a text input, that opens a picker. */
export function PickerBox({ text, leading, onPress, ...frame }: Props) {
  const styles = useStyles();
  return (
    <FieldFrame {...frame}>
      <Touchable
        label={`${frame.label}: ${text}`}
        accessibilityHint={frame.error}
        onPress={onPress}
        style={[styles.box, Boolean(frame.error) && styles.invalid]}
      >
        {leading}
        <Text style={styles.text}>{text}</Text>
        <Icon name="chevron-down" color="hint" />
      </Touchable>
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ colors, dark }) => ({
  box: {
    minHeight: TARGET + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.input,
    backgroundColor: dark ? colors.inset : colors.page,
  },
  invalid: { borderWidth: 2, borderColor: colors.tones.error.ink },
  text: { flex: 1, paddingLeft: space.xs },
}));
