import { searchFor, type Member, type Role } from '@dagsro/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { usePeople } from '../../hooks/usePeople';
import { QueryFallback } from '../../layouts/QueryFallback';
import { space } from '../../theme/metrics';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { SearchInput } from '../inputs/SearchInput';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';

export interface PeopleFilterProps {
  serviceId: string;
  /** The roles to list, in display order. */
  roles: Role[];
  /** Overrides a row's subtitle, which defaults to the job title or role. */
  getSubtitle?: (member: Member) => string | undefined;
}

interface Props extends PeopleFilterProps {
  title: string;
  selectedIds: string[];
  /** Called with null for the `noneLabel` row. */
  onSelect: (id: string | null) => void;
  onClose: () => void;
  noneLabel?: string;
  /** Keeps the sheet open after a selection. */
  multiple?: boolean;
  /** Disables every row. */
  disabled?: boolean;
}

/** A staff-only picker for a service's members. It is visible while mounted. */
export function PeopleSheet({
  serviceId,
  roles,
  getSubtitle,
  title,
  selectedIds,
  onSelect,
  onClose,
  noneLabel,
  multiple,
  disabled,
}: Props) {
  const { t } = useTranslation();
  const people = usePeople(serviceId);
  const [search, setSearch] = useState('');
  const matches = searchFor(search);
  const matchingPeople = people.data?.filter(({ displayName }) => matches(displayName));
  const sortedPeople = roles.flatMap(
    (role) => matchingPeople?.filter((person) => person.role === role) ?? [],
  );

  function selectPerson(id: string | null): void {
    if (!multiple) onClose();
    onSelect(id);
  }

  return (
    <Sheet
      visible
      tall
      scroll={false}
      padded={false}
      title={title}
      onClose={onClose}
      footer={multiple && <Button label={t('common.done')} onPress={onClose} />}
    >
      <SearchInput
        label={t('common.searchByName')}
        value={search}
        onChange={setSearch}
        style={styles.search}
      />
      <FlatList
        data={sortedPeople}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          noneLabel && !search ? (
            <ListRow
              icon="account-off-outline"
              tone="neutral"
              title={noneLabel}
              selected={selectedIds.length === 0}
              disabled={disabled}
              onPress={() => selectPerson(null)}
            />
          ) : null
        }
        ListEmptyComponent={
          matchingPeople ? (
            <EmptyState
              icon="account-search-outline"
              title={t('common.nobodyFound')}
              hint={search ? undefined : t('common.addMembersHint')}
            />
          ) : (
            <QueryFallback query={people} />
          )
        }
        renderItem={({ item }) => (
          <ListRow
            leading={<Avatar person={item} size={40} />}
            title={item.displayName}
            subtitle={
              getSubtitle?.(item) ?? item.jobTitle ?? (roles.length > 1 ? t(`role.${item.role}`) : undefined)
            }
            selected={selectedIds.includes(item.id)}
            disabled={disabled}
            onPress={() => selectPerson(item.id)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.lg, paddingBottom: space.sm } });
