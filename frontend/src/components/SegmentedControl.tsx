import { View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { radius, space, TARGET } from '../theme/metrics';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** The name of the group for screen readers. */
  label: string;
}

export function SegmentedControl<Value>({ options, value, onChange, label }: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.face, chosen && styles.chosen]}>
              <Text variant="small" weight="bold" color={chosen ? 'onPrimary' : 'text'} center>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.button,
    backgroundColor: colors.track,
  },
  target: { flexGrow: 1, minHeight: TARGET, maxWidth: '100%', padding: space.xs },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.button - space.xs,
  },
  chosen: { backgroundColor: colors.primary },
}));
