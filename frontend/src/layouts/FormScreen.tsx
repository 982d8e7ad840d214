import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SubmitButton } from '../components/form/SubmitButton';
import { InvalidFieldsContext } from '../components/inputs/invalidFields';
import { InputScrollView } from '../components/InputScrollView';
import { Notice } from '../components/Notice';
import type { ApiForm } from '../hooks/useApiForm';
import { useConfirmDestructive } from '../hooks/useConfirmDestructive';
import { useKeyboard } from '../hooks/useKeyboard';
import { useOffline } from '../hooks/useOffline';
import { space } from '../theme/metrics';
import { Screen, type ScreenProps } from './Screen';
import { useScrollProps } from './useScrollProps';
import { useScrollToError } from './useScrollToError';

interface Props<Values extends FieldValues> extends ScreenProps {
  form: ApiForm<Values>;
  saveLabel?: string;
  /** Rendered above Save, where it cannot be scrolled out of view. */
  warning?: ReactNode;
  children: ReactNode;
}

/** A form with its Save button. It navigates back after saving, and confirms before discarding a draft. */
export function FormScreen<Values extends FieldValues>({
  form,
  saveLabel,
  warning,
  children,
  ...screen
}: Props<Values>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDestructive = useConfirmDestructive();
  const offline = useOffline();
  const keyboard = useKeyboard();
  const { invalidFields, contentRef, scrollViewRef } = useScrollToError(form.submitError);
  const saved = form.status === 'saved';

  usePreventRemove(form.isDirty && !saved, async ({ data }) => {
    const discard = await confirmDestructive({
      title: t('common.discardTitle'),
      confirmLabel: t('common.discard'),
      dismissLabel: t('common.keepEditing'),
    });
    if (discard) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (saved) navigation.goBack();
  }, [saved, navigation]);

  return (
    <Screen closeIcon {...screen}>
      <InputScrollView {...useScrollProps(undefined, false)} ref={scrollViewRef}>
        <View ref={contentRef} style={styles.fields}>
          <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
          {form.submitError && <Notice tone="error" text={form.submitError.text} />}
        </View>
      </InputScrollView>
      <View style={[styles.footer, keyboard.isSpaceLimited && styles.hidden]}>
        {warning}
        <SubmitButton
          hideError
          form={form}
          label={saveLabel ?? t('common.save')}
          disabled={offline || saved}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.lg },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.md },
  hidden: { display: 'none' },
});
