import { LIMITS, type Role } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { SearchInput } from '../inputs/SearchInput';
import { SegmentedControl } from '../SegmentedControl';

export interface MemberFilterValue {
  search: string;
  role?: Role;
}

interface Props {
  roles: readonly Role[];
  value: MemberFilterValue;
  onChange: (value: MemberFilterValue) => void;
}

export function MemberFilterBar({ roles, value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <SearchInput
        label={t('common.searchByName')}
        maxLength={LIMITS.titleLength}
        value={value.search}
        onChange={(search) => onChange({ ...value, search })}
      />
      <SegmentedControl<Role | undefined>
        label={t('profiles.show')}
        options={[
          { value: undefined, label: t('profiles.all') },
          ...roles.map((role) => ({ value: role, label: t(`profiles.roles.${role}`) })),
        ]}
        value={value.role}
        onChange={(role) => onChange({ ...value, role })}
      />
    </>
  );
}
