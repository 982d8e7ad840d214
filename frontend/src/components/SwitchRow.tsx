import { View } from 'react-native';
import type { Tone } from '../theme/colors';
import { makeStyles } from '../theme/makeStyles';
import { radius, roundedSquare, space } from '../theme/metrics';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  icon?: IconName;
  tone?: Tone;
  /** Without side padding, to line up with the fields of a form. */
  flush?: boolean;
}

/** The whole row is the switch. Its knob is only drawn, since a real one would be a second, smaller control inside it. */
export function SwitchRow({ label, hint, value, onChange, disabled, ...row }: Props) {
  const styles = useStyles();
  const knob = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={value ? styles.knobOn : styles.knobOff}>
        {value && <Icon name="check-bold" size={14} color="primary" />}
      </View>
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      label={label}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <ListRow {...row} title={label} subtitle={hint} trailing={knob} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    padding: 2,
    borderWidth: 2,
    borderRadius: radius.pill,
    borderColor: colors.outline,
    backgroundColor: colors.inset,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.primary, backgroundColor: colors.primary },
  knobOff: {
    ...roundedSquare(16),
    marginLeft: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  knobOn: { ...roundedSquare(24), borderRadius: radius.pill, backgroundColor: colors.onPrimary },
}));
