import { StyleSheet, View } from 'react-native';
import { Aside } from '../../../components/Aside';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/metrics';
import { joinLabelParts } from '../../../utils/joinText';
import type { Summary } from '../model/taskText';

export interface RowTextProps {
  title: string;
  citizenName?: string;
  summary: Summary;
  isClosed?: boolean;
  isCancelled?: boolean;
}

/** A row's accessibility label. Without one, VoiceOver would also read the icons' glyphs. */
export function getRowLabel({
  title,
  citizenName,
  summary: { status, text, flags = [] },
}: RowTextProps): string {
  return joinLabelParts([title, citizenName, status?.label, text, ...flags.map(({ label }) => label)]);
}

export function SummaryLine({ status, text, isRepeating, flags = [] }: Summary) {
  return (
    <View style={styles.summary}>
      {status && <Chip {...status} />}
      {text !== '' && (
        <View style={styles.details}>
          <Aside style={styles.detailText}>{text}</Aside>
          {isRepeating && <Icon name="repeat" size={16} color="hint" />}
        </View>
      )}
      {flags.map((flag) => (
        <Chip key={flag.icon} {...flag} />
      ))}
    </View>
  );
}

export function RowText({ title, citizenName, summary, isClosed, isCancelled }: RowTextProps) {
  return (
    <>
      <Text weight="semibold" color={isClosed || isCancelled ? 'secondary' : 'text'} struck={isCancelled}>
        {title}
        {citizenName ? <Text color="secondary">{`\u00A0· ${citizenName}`}</Text> : null}
      </Text>
      <SummaryLine {...summary} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: space.xs },
  details: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
  detailText: { flexShrink: 1 },
});
