import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../../components/Card';
import { SpeakButton } from '../../../components/SpeakButton';
import { Text } from '../../../components/Text';
import { space, TARGET } from '../../../theme/metrics';

const MAX_PICTURE_SIZE = 320;
/** The screen's padding plus the speak button with its margins. */
const PICTURE_SIDE_MARGIN = space.lg + TARGET + 2 * space.sm;
/** Keeps the buttons below the card visible without scrolling. */
const MAX_PICTURE_HEIGHT_FRACTION = 0.26;

interface Props {
  renderPicture: (size: number) => ReactNode;
  title: string;
  struck?: boolean;
  speech: string;
  children?: ReactNode;
}

/** One entry or step with a large picture. */
export function FocusCard({ renderPicture, title, struck, speech, children }: Props) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const pictureSize = Math.min(
    MAX_PICTURE_SIZE,
    width - 2 * PICTURE_SIDE_MARGIN,
    height * MAX_PICTURE_HEIGHT_FRACTION,
  );
  return (
    <Card testID="focus-card" style={styles.card}>
      {renderPicture(Math.round(pictureSize))}
      <Text
        role="heading"
        aria-level={2}
        variant="display"
        center
        struck={struck}
        maxScale={1.5}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
      <View style={styles.corner}>
        <SpeakButton key={title} label={t('myDay.readItem')} text={speech} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.sm },
  title: { alignSelf: 'stretch', marginTop: space.xs },
  corner: { position: 'absolute', top: space.sm, right: space.sm },
});
