import type { Profile } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../RowGroup';
import { MemberRow } from './MemberRow';

export function RelatedMembers({
  profile,
  onSelect,
}: {
  profile: Profile;
  onSelect: (userId: string) => void;
}) {
  const { t } = useTranslation();
  const groups = [
    { title: t('profiles.assignedStaff'), members: profile.assignedStaff },
    { title: t('profiles.roles.relative'), members: profile.relatives },
    {
      title: t(profile.role === 'relative' ? 'profiles.relativeOf' : 'profiles.assignedTo'),
      members: profile.citizens,
    },
  ];
  return groups.map(({ title, members }) => (
    <RowGroup key={title} title={title}>
      {members.map((member) => (
        <MemberRow key={member.id} member={member} onPress={() => onSelect(member.id)} />
      ))}
    </RowGroup>
  ));
}
