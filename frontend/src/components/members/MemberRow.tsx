import type { ProfileSummary } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../Avatar';
import { ListRow } from '../ListRow';

interface Props {
  member: ProfileSummary;
  /** Appended to the job title or role in the subtitle. */
  details?: string[];
  avatarSize?: number;
  onPress: () => void;
}

export function MemberRow({ member, details = [], avatarSize, onPress }: Props) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<Avatar person={member} size={avatarSize} />}
      title={member.displayName}
      subtitle={[member.jobTitle ?? t(`role.${member.role}`), ...details].join(' · ')}
      onPress={onPress}
    />
  );
}
