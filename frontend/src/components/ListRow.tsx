import { isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCramped } from '../hooks/useCramped';
import type { Tone } from '../theme/colors';
import { space } from '../theme/metrics';
import { Aside } from './Aside';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The width, at normal text size, that the text needs with an element on each side. */
const MIN_THREE_COLUMN_WIDTH = 185;

interface Props {
  title: string;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Text is part of the row. An element stands beside the row's button, so it can be a control of its own. */
  trailing?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  onPress?: () => void;
  /** The name for screen readers, where the row's own text is not enough. */
  label?: string;
  danger?: boolean;
  selected?: boolean;
  disabled?: boolean;
  /** Whether an arrow says that the row leads on. By default, it does on a plain row with `onPress`. */
  chevron?: boolean;
  /** Without side padding, for a parent that has its own. */
  flush?: boolean;
}

/** Left to gather a name by itself, VoiceOver would take in the icons' glyphs. */
function spokenText({ title, subtitle, trailing }: Props): string | undefined {
  if (isValidElement(subtitle)) return undefined;
  return [title, subtitle, trailing].filter((part) => part && typeof part === 'string').join(', ');
}

export function ListRow(props: Props) {
  const {
    title,
    subtitle,
    leading,
    trailing,
    icon,
    tone,
    onPress,
    label,
    danger,
    selected,
    disabled,
    flush,
  } = props;
  const cramped = useCramped();
  const beside = isValidElement(trailing);
  const chevron = props.chevron ?? (onPress && !beside && !danger && selected === undefined);
  const isStacked = useCramped(MIN_THREE_COLUMN_WIDTH) && (chevron || beside);
  const main = [styles.main, cramped && styles.wide];
  const content = (
    <>
      <View style={isStacked ? styles.stackedBody : styles.body}>
        {leading}
        {icon && !(cramped && beside) && <IconTile icon={icon} tone={danger ? 'error' : tone} size={40} />}
        <View style={isStacked ? styles.stackedTextColumn : styles.textColumn}>
          <Text weight="semibold" color={danger ? 'error' : 'text'}>
            {title}
          </Text>
          <Aside>{subtitle}</Aside>
          {cramped && !beside && <Aside>{trailing}</Aside>}
        </View>
      </View>
      {trailing && !cramped && !beside ? (
        <View style={styles.value}>
          <Aside>{trailing}</Aside>
        </View>
      ) : null}
      {selected && <Icon name="check-circle" color="primary" />}
      {chevron && <Icon name="chevron-right" color="hint" />}
    </>
  );
  return (
    <View style={[styles.row, !flush && styles.padded, cramped && styles.wrapping]}>
      {onPress ? (
        <Touchable
          label={label ?? spokenText(props)}
          selected={selected}
          disabled={disabled}
          onPress={() => onPress()}
          style={main}
        >
          {content}
        </Touchable>
      ) : (
        <View style={main}>{content}</View>
      )}
      {beside && <View style={styles.beside}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', columnGap: space.sm },
  wrapping: { flexWrap: 'wrap' },
  wide: { minWidth: '78%' },
  padded: { paddingHorizontal: space.lg },
  main: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 10,
  },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  stackedBody: { flex: 1, alignItems: 'flex-start', gap: space.xs },
  textColumn: { flex: 1 },
  stackedTextColumn: { alignSelf: 'stretch' },
  value: { maxWidth: '40%' },
  beside: { maxWidth: '100%', paddingVertical: space.xs },
});
