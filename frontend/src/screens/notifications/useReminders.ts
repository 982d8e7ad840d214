import { useDeferredValue, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../contexts/device';
import { useMe } from '../../contexts/me';
import { useOwnWeekQuery } from '../../hooks/useOwnWeekQuery';
import { useHasMyDay, useTimeZoneLookup } from '../../hooks/useServices';
import { buildReminders } from './buildReminders';

/** Reschedules the device's reminders after each fetch of the user's week. */
export function useReminders(): void {
  const { language } = useTranslation().i18n;
  const { reminders } = useDevice();
  const { preferences } = useMe();
  const getTimeZone = useTimeZoneLookup();
  const weekQuery = useOwnWeekQuery();
  // Deferred, so that an optimistic tick is displayed before the reminders are rescheduled.
  const week = useDeferredValue(weekQuery.data);
  const updatedAt = useDeferredValue(weekQuery.updatedAt);
  const hasMyDay = useHasMyDay();
  const leadMinutes = hasMyDay ? preferences.reminderLeadMinutes : null;

  // `updatedAt` is a dependency because the device holds a limited number, which each fetch refills.
  useEffect(() => {
    if (leadMinutes === null) void reminders.replaceAll([]);
    // Without data, as when offline past midnight, the scheduled reminders stay.
    else if (week) void reminders.replaceAll(buildReminders(week.days, leadMinutes, getTimeZone));
  }, [getTimeZone, language, leadMinutes, reminders, updatedAt, week]);
}
