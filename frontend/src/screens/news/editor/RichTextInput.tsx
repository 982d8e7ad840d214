import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { FieldFrame } from '../../../components/inputs/FieldFrame';
import { TextInputBox } from '../../../components/inputs/TextInputBox';
import { getSelectedText, insertLink, toggleBold, toggleLinePrefix, type EditorState } from './commands';
import { LinkSheet } from './LinkSheet';
import { convertHtmlToMarkup, convertMarkupToHtml } from './markup';

interface Props {
  label: string;
  /** HTML, which the user edits as markup. */
  value: string;
  error?: string;
  onChange: (html: string) => void;
  onPreview: () => void;
}

export function RichTextInput({ label, value, error, onChange, onPreview }: Props) {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  // HTML drops blank lines and trailing spaces, so the typed text is kept while it still produces `value`.
  const [draft, setDraft] = useState({ text: '', html: '' });
  const text = draft.html === value ? draft.text : convertHtmlToMarkup(value);
  const [selection, setSelection] = useState({ start: text.length, end: text.length });
  // A permanently controlled selection makes the caret jump on Android, so it is set only after a command.
  const [isSelectionControlled, setIsSelectionControlled] = useState(false);
  const [isLinkSheetOpen, setIsLinkSheetOpen] = useState(false);
  const state = { text, selection };

  function changeText(nextText: string): void {
    const html = convertMarkupToHtml(nextText);
    setDraft({ text: nextText, html });
    setIsSelectionControlled(false);
    onChange(html);
  }

  function applyState(nextState: EditorState): void {
    input.current?.focus();
    changeText(nextState.text);
    setSelection(nextState.selection);
    setIsSelectionControlled(true);
  }

  const commands = [
    { name: 'heading', icon: 'format-title', run: () => applyState(toggleLinePrefix(state, '# ')) },
    { name: 'bold', icon: 'format-bold', run: () => applyState(toggleBold(state)) },
    { name: 'list', icon: 'format-list-bulleted', run: () => applyState(toggleLinePrefix(state, '- ')) },
    { name: 'link', icon: 'link-variant', run: () => setIsLinkSheetOpen(true) },
  ] as const;

  return (
    <FieldFrame label={label}>
      <View role="toolbar" aria-label={t('news.editor.toolbar')} style={styles.toolbar}>
        {commands.map(({ name, icon, run }) => (
          <IconButton
            key={name}
            icon={icon}
            tone="lilac"
            size={42}
            label={t(`news.editor.${name}`)}
            onPress={run}
          />
        ))}
        <Button
          kind="text"
          size="small"
          icon="eye-outline"
          label={t('news.preview')}
          onPress={onPreview}
          style={styles.preview}
        />
      </View>
      <TextInputBox
        ref={input}
        hideLabel
        multiline
        numberOfLines={8}
        label={label}
        hint={t('news.editor.hint')}
        error={error}
        value={text}
        onChange={changeText}
        selection={isSelectionControlled ? selection : undefined}
        onSelectionChange={({ nativeEvent }) => {
          setSelection(nativeEvent.selection);
          setIsSelectionControlled(false);
        }}
      />
      {isLinkSheetOpen && (
        <LinkSheet
          initialLabel={getSelectedText(state)}
          onInsert={(linkLabel, url) => applyState(insertLink(state, linkLabel, url))}
          onClose={() => setIsLinkSheetOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginLeft: -3 },
  preview: { marginLeft: 'auto' },
});
