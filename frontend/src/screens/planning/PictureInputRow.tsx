import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePicturePicker, type PicturePickerOptions } from '../../components/form/usePicturePicker';
import { Icon } from '../../components/Icon';
import { FieldFrame } from '../../components/inputs/FieldFrame';
import { Picture } from '../../components/Picture';
import { Touchable } from '../../components/Touchable';
import { makeStyles } from '../../theme/makeStyles';
import { radius, space } from '../../theme/metrics';

interface Props extends PicturePickerOptions {
  label: string;
  size: number;
  error?: string;
  /** The input for `title`. */
  children: ReactNode;
}

/** A picture button with the title's input beside it. */
export function PictureInputRow({ label, size, error, children, ...options }: Props) {
  const styles = useStyles();
  const { valueText, openSheet, sheet } = usePicturePicker(options);
  return (
    <FieldFrame hideLabel label={label} error={error}>
      <View style={styles.row}>
        <Touchable label={`${label}: ${valueText}`} onPress={openSheet}>
          <Picture picture={options.value} size={size} />
          <View style={styles.badge}>
            <Icon name="pencil" size={14} color="onPrimary" />
          </View>
        </Touchable>
        <View style={styles.input}>{children}</View>
      </View>
      {sheet}
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  input: { flex: 1 },
  badge: {
    position: 'absolute',
    right: -space.xs,
    bottom: -space.xs,
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
