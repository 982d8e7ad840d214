import {
  datesFrom,
  DAY_LAYOUTS,
  mondayOf,
  TEXT_SIZES,
  WEEKDAY_COLOURS,
  type Preferences,
} from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ChoiceChips } from '../../components/inputs/ChoiceChips';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useMe } from '../../contexts/me';
import { useLocalToday } from '../../hooks/useLocalToday';
import { useOffline } from '../../hooks/useOffline';
import { useDayServices } from '../../hooks/useServices';
import { QueryScreen } from '../../layouts/ScrollScreen';
import type { RouteProps } from '../../navigation/routes';
import { space } from '../../theme/metrics';
import { formatDateHeading } from '../../utils/dateLabels';
import { WeekdaySwatch } from './components/WeekdaySwatch';
import { useDayQuery } from './hooks/useDayQuery';
import { useOptimisticPreferences } from './hooks/useOptimisticPreferences';
import { getOwnerName } from './model/dayEntries';

const LAYOUT_ICONS = { wholeDay: 'format-list-bulleted', oneAtATime: 'image-outline' } as const;
const REMINDER_LEAD_MINUTES = [5, 10, 15, 30, 60];

function PalettePreview({ palette }: { palette: Preferences['weekdayColours'] }) {
  const dates = datesFrom(mondayOf(useLocalToday()), 7);
  if (palette === 'off') return null;
  return (
    <View aria-hidden style={styles.preview}>
      {dates.map((date) => (
        <View key={date} style={styles.previewDay}>
          <WeekdaySwatch date={date} palette={palette} />
          <Text variant="caption" color="secondary" center maxScale={1.15}>
            {formatDateHeading(date, 'weekdayShort')}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface PreferenceFieldsProps {
  preferences: Preferences;
  isCitizen: boolean;
  onChange: (changes: Partial<Preferences>) => void;
}

function PreferenceFields({ preferences, isCitizen, onChange }: PreferenceFieldsProps) {
  const { t } = useTranslation();
  const disabled = useOffline();

  return (
    <>
      <Card style={styles.card}>
        {isCitizen && (
          <ChoiceChips
            label={t('dayPreferences.layout')}
            options={DAY_LAYOUTS.map((value) => ({
              value,
              icon: LAYOUT_ICONS[value],
              label: t(`dayPreferences.layouts.${value}`),
            }))}
            value={preferences.dayLayout}
            disabled={disabled}
            onChange={(dayLayout) => onChange({ dayLayout })}
          />
        )}
        <ChoiceChips
          label={t('settings.textSize')}
          options={TEXT_SIZES.map((value) => ({ value, label: t(`settings.textSizes.${value}`) }))}
          value={preferences.textSize}
          disabled={disabled}
          onChange={(textSize) => onChange({ textSize })}
        />
        <ChoiceChips
          label={t('dayPreferences.weekdayColours')}
          options={WEEKDAY_COLOURS.map((value) => ({ value, label: t(`dayPreferences.palettes.${value}`) }))}
          value={preferences.weekdayColours}
          disabled={disabled}
          onChange={(weekdayColours) => onChange({ weekdayColours })}
        />
        <PalettePreview palette={preferences.weekdayColours} />
      </Card>
      <RowGroup>
        <SwitchRow
          label={t('dayPreferences.openOnMyDay')}
          hint={t('dayPreferences.openOnMyDayHint')}
          value={preferences.openOnMyDay}
          disabled={disabled}
          onChange={(openOnMyDay) => onChange({ openOnMyDay })}
        />
      </RowGroup>
      <Card>
        <ChoiceChips<number | null>
          label={t('dayPreferences.reminder')}
          options={[
            { value: null, label: t('dayPreferences.reminderOff') },
            { value: 0, label: t('dayPreferences.reminderAtStart') },
            ...REMINDER_LEAD_MINUTES.map((minutes) => ({
              value: minutes,
              label: t('dayPreferences.reminderBefore', { minutes }),
            })),
          ]}
          value={preferences.reminderLeadMinutes}
          disabled={disabled}
          onChange={(reminderLeadMinutes) => onChange({ reminderLeadMinutes })}
        />
      </Card>
    </>
  );
}

export function DayPreferencesScreen({ route }: RouteProps<'DayPreferences'>) {
  const { userId } = route.params;
  const { t } = useTranslation();
  const isSelf = useMe().user.id === userId;
  const isCitizen = useDayServices('citizen').length > 0 || !isSelf;
  const { query, updatePreferences } = useOptimisticPreferences(userId);
  const ownerName = getOwnerName(useDayQuery(userId, useLocalToday()).data);
  return (
    <QueryScreen
      title={t('dayPreferences.title')}
      subtitle={isSelf ? undefined : ownerName}
      query={query}
      skeleton="form"
    >
      {(preferences) => (
        <PreferenceFields preferences={preferences} isCitizen={isCitizen} onChange={updatePreferences} />
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  preview: { flexDirection: 'row', gap: space.xs },
  previewDay: { flex: 1, gap: 2 },
});
