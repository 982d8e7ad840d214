import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { showErrorToast } from '../../hooks/useApiMutation';
import { ScrollScreen } from '../../layouts/ScrollScreen';
import { space } from '../../theme/metrics';

const CREDITS = [
  {
    name: 'pictures',
    links: [
      { label: 'OpenMoji', url: 'https://openmoji.org' },
      { label: 'CC BY-SA 4.0', url: 'https://creativecommons.org/licenses/by-sa/4.0/' },
    ],
  },
  {
    name: 'font',
    links: [
      { label: 'Pretendard', url: 'https://github.com/orioncactus/pretendard' },
      { label: 'SIL OFL 1.1', url: 'https://scripts.sil.org/OFL' },
    ],
  },
  {
    name: 'icons',
    links: [
      { label: 'Pictogrammers', url: 'https://pictogrammers.com/library/mdi/' },
      { label: 'Apache 2.0', url: 'https://www.apache.org/licenses/LICENSE-2.0' },
    ],
  },
] as const;

export function CreditsScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('credits.title')}>
      {CREDITS.map(({ name, links }) => (
        <Card key={name} style={styles.card}>
          <SectionHeading title={t(`credits.${name}.title`)} />
          <Text color="secondary">{t(`credits.${name}.text`)}</Text>
          <View style={styles.links}>
            {links.map(({ label, url }) => (
              <Button
                key={url}
                kind="tonal"
                size="small"
                icon="open-in-new"
                label={label}
                accessibilityLabel={t('credits.openLink', { label })}
                onPress={() => Linking.openURL(url).catch(showErrorToast)}
              />
            ))}
          </View>
        </Card>
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
