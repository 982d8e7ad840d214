import { View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { roundedSquare, TARGET } from '../theme/metrics';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  checked: boolean;
  onChange: (checked: boolean) => void;
  label: string;
  disabled?: boolean;
  /** The side of the drawn box. A small one keeps the full target around it. */
  size?: number;
}

export function TickBox({ checked, onChange, label, disabled, size = 30 }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      label={label}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={roundedSquare(Math.max(size, TARGET))}
    >
      <View style={[roundedSquare(size), checked ? styles.checked : styles.empty]}>
        {checked && <Icon name="check-bold" size={Math.round(size * 0.72)} color="onPrimary" />}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  empty: { borderWidth: 2, borderColor: colors.outline },
  checked: { backgroundColor: colors.tones.success.ink },
}));
