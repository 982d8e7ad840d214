import { Text } from '../../../components/Text';

interface Props {
  title: string;
  citizenName?: string;
  isClosed?: boolean;
  isCancelled?: boolean;
}

export function RowTitle({ title, citizenName, isClosed, isCancelled }: Props) {
  return (
    <Text weight="semibold" color={isClosed || isCancelled ? 'secondary' : 'text'} struck={isCancelled}>
      {title}
      {citizenName ? <Text color="secondary">{` ·\u00A0${citizenName}`}</Text> : null}
    </Text>
  );
}
