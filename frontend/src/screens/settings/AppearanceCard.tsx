import { LANGUAGES, TEXT_SIZES } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { ChoiceChips } from '../../components/inputs/ChoiceChips';
import { useMe } from '../../contexts/me';
import { useOffline } from '../../hooks/useOffline';
import { useUpdateOwnPreferences } from '../../hooks/useUpdateOwnPreferences';
import { languageOf } from '../../i18n';
import { useAppDispatch, useAppSelector } from '../../store';
import { appearanceChanged, THEMES } from '../../store/appearance';
import { space } from '../../theme/metrics';

export function AppearanceCard() {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const theme = useAppSelector((state) => state.appearance.theme);
  const { preferences } = useMe();
  const offline = useOffline();
  const updatePreferences = useUpdateOwnPreferences();
  return (
    <Card style={styles.card}>
      <ChoiceChips
        label={t('settings.language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
        value={languageOf(i18n.language)}
        onChange={(language) => dispatch(appearanceChanged({ language }))}
      />
      <ChoiceChips
        label={t('settings.theme')}
        options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
        value={theme}
        onChange={(selectedTheme) => dispatch(appearanceChanged({ theme: selectedTheme }))}
      />
      <ChoiceChips
        label={t('settings.textSize')}
        options={TEXT_SIZES.map((value) => ({ value, label: t(`settings.textSizes.${value}`) }))}
        value={preferences.textSize}
        disabled={offline}
        onChange={(textSize) => updatePreferences({ textSize })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.lg } });
