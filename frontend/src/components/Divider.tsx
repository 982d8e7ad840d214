import { View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { space } from '../theme/metrics';

export function Divider({ inset }: { inset?: boolean }) {
  const styles = useStyles();
  return <View style={[styles.line, inset && styles.inset]} />;
}

const useStyles = makeStyles(({ colors }) => ({
  line: { height: 1, backgroundColor: colors.divider },
  inset: { marginHorizontal: space.lg },
}));
