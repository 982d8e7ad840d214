import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { makeStyles } from '../theme/makeStyles';
import { radius, roundedSquare, space } from '../theme/metrics';

const SHAPES = {
  rows: { count: 6, picture: 40 },
  cards: { count: 4, picture: 64 },
  tiles: { count: 6, picture: 52 },
  form: { count: 4, picture: 0 },
};

function usePulse() {
  const still = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    if (still) return;
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: 800, useNativeDriver: true });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.55), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, still]);
  return opacity;
}

export function Skeleton({ shape = 'rows' }: { shape?: keyof typeof SHAPES }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = usePulse();
  const { count, picture } = SHAPES[shape];
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('controls.loading')}
      style={[styles.list, shape === 'tiles' && styles.grid, { opacity }]}
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles[shape]}>
          {picture > 0 && <View style={[roundedSquare(picture), styles.picture]} />}
          {shape === 'rows' || shape === 'cards' ? (
            <View style={styles.lines}>
              <View style={[styles.line, styles.long]} />
              <View style={styles.line} />
            </View>
          ) : (
            <View style={styles.line} />
          )}
          {shape === 'form' && <View style={styles.field} />}
        </View>
      ))}
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors }) => {
  const card = {
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  } as const;
  return {
    list: { gap: space.md },
    grid: { flexDirection: 'row', flexWrap: 'wrap' },
    rows: { ...card, flexDirection: 'row' },
    cards: { ...card, flexDirection: 'row' },
    tiles: { ...card, flexGrow: 1, flexBasis: '40%', padding: space.lg },
    form: { gap: space.sm, paddingTop: space.xs },
    picture: { backgroundColor: colors.track },
    lines: { flex: 1, gap: space.sm },
    line: { width: '40%', height: space.md, borderRadius: radius.pill, backgroundColor: colors.track },
    long: { width: '70%' },
    field: { height: 52, borderRadius: radius.input, backgroundColor: colors.track },
  };
});
