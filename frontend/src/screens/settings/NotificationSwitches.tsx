import { NOTIFICATION_SWITCHES, ROLES, type NotificationSwitch, type Role } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { useMe } from '../../contexts/me';
import { useOffline } from '../../hooks/useOffline';
import { useUpdateOwnPreferences } from '../../hooks/useUpdateOwnPreferences';
import type { Tone } from '../../theme/colors';

/** `roles` lists the roles that can receive the switch's notifications. */
const SWITCHES: Record<NotificationSwitch, { icon: IconName; tone: Tone; roles: readonly Role[] }> = {
  changes: { icon: 'calendar-alert', tone: 'amber', roles: ['citizen', 'staff'] },
  tasks: { icon: 'clipboard-check-outline', tone: 'sky', roles: ['staff'] },
  messages: { icon: 'forum-outline', tone: 'pink', roles: ROLES },
  calls: { icon: 'phone-missed-outline', tone: 'lilac', roles: ['citizen', 'staff'] },
};

export function NotificationSwitches() {
  const { t } = useTranslation();
  const { memberships, preferences } = useMe();
  const offline = useOffline();
  const updatePreferences = useUpdateOwnPreferences();
  const switchNames = NOTIFICATION_SWITCHES.filter((name) =>
    memberships.some(({ role }) => SWITCHES[name].roles.includes(role)),
  );

  function setEnabled(switchName: NotificationSwitch, isEnabled: boolean): void {
    const otherMuted = preferences.muted.filter((name) => name !== switchName);
    updatePreferences({ muted: isEnabled ? otherMuted : [...otherMuted, switchName] });
  }

  return (
    <RowGroup title={t('settings.notifyMe')}>
      {switchNames.map((name) => (
        <SwitchRow
          key={name}
          icon={SWITCHES[name].icon}
          tone={SWITCHES[name].tone}
          label={t(`settings.switches.${name}`)}
          value={!preferences.muted.includes(name)}
          disabled={offline}
          onChange={(isEnabled) => setEnabled(name, isEnabled)}
        />
      ))}
    </RowGroup>
  );
}
