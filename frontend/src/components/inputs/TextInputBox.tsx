import { useId, useLayoutEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { View, type TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';
import { useKeyboard } from '../../hooks/useKeyboard';
import { makeStyles } from '../../theme/makeStyles';
import { radius, space, systemScaleLimit, TARGET, typeScale } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon, type IconName } from '../Icon';
import { FieldFrame, type FieldProps } from './FieldFrame';

type OwnedProps = 'value' | 'onChange' | 'onChangeText' | 'style' | `${string}Color`;

export interface TextInputBoxProps extends FieldProps, Omit<TextInputProps, OwnedProps> {
  value: string;
  onChange: (value: string) => void;
  disabled?: boolean;
  /** The height, in lines, at which a multiline field starts to scroll. */
  maxLines?: number;
  icon?: IconName;
  /** An icon button at the right end of the field. */
  action?: ReactNode;
  ref?: ComponentProps<typeof TextInput>['ref'];
}

/**
 * In a sheet, the new value arrives one render after the keystroke. Showing the typed text meanwhile keeps
 * React Native from putting the old text back, which would move the cursor.
 */
function useEcho() {
  const [echo, setEcho] = useState<string | null>(null);
  useLayoutEffect(() => setEcho(null), [echo]);
  return [echo, setEcho] as const;
}

/** Paper's own height does not follow the text size. Several lines are capped to fit above the keyboard. */
function useHeightOfLines() {
  const line = typeScale.body.lineHeight * useTheme().totalTextScale;
  const getHeight = (lineCount: number) => Math.max(TARGET, Math.round(lineCount * line) + 2 * PADDING);
  const maxHeight = Math.max(getHeight(1), useKeyboard().availableHeight * MAX_AVAILABLE_HEIGHT_FRACTION);
  return (lineCount: number) => Math.min(getHeight(lineCount), maxHeight);
}

const PADDING = 15;
const MAX_AVAILABLE_HEIGHT_FRACTION = 0.4;

export function TextInputBox({
  label,
  error,
  hint,
  hideLabel,
  style,
  value,
  onChange,
  icon,
  action,
  multiline,
  numberOfLines = 3,
  maxLines = 8,
  ...input
}: TextInputBoxProps) {
  const styles = useStyles();
  const { colors, textScale } = useTheme();
  const noteId = useId();
  const getInputHeight = useHeightOfLines();
  const [echo, setEcho] = useEcho();
  const note = error || hint;
  const padding = multiline ? PADDING : 0;
  return (
    <FieldFrame label={label} error={error} hint={hint} hideLabel={hideLabel} style={style} noteId={noteId}>
      <View>
        <TextInput
          mode="outlined"
          dense
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={note ? noteId : undefined}
          accessibilityHint={note}
          value={echo ?? value}
          onChangeText={(text) => {
            setEcho(text);
            onChange(text);
          }}
          error={Boolean(error)}
          multiline={multiline}
          // The default would close the keyboard before the next field opens it again.
          submitBehavior={input.returnKeyType === 'next' ? 'submit' : undefined}
          maxFontSizeMultiplier={systemScaleLimit(textScale)}
          placeholderTextColor={colors.hint}
          style={[styles.input, !multiline && { height: getInputHeight(1) }]}
          outlineStyle={styles.outline}
          contentStyle={[
            multiline && {
              minHeight: getInputHeight(numberOfLines),
              maxHeight: getInputHeight(Math.max(numberOfLines, maxLines)),
            },
            { paddingTop: padding, paddingBottom: padding },
            { paddingLeft: icon ? TARGET : space.lg, paddingRight: action ? TARGET : space.lg },
          ]}
          {...input}
        />
        {icon && (
          <View style={[styles.end, styles.icon]}>
            <Icon name={icon} color="hint" />
          </View>
        )}
        {action ? <View style={[styles.end, styles.action]}>{action}</View> : null}
      </View>
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ colors, dark, textScale }) => ({
  input: { fontSize: typeScale.body.size * textScale, backgroundColor: dark ? colors.inset : colors.page },
  outline: { borderRadius: radius.input },
  end: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  icon: { left: space.md, pointerEvents: 'none' },
  action: { right: 2 },
}));
