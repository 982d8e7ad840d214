import { useCallback, useContext, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { ConfirmContext, type Confirm, type Question } from './overlay/confirmContext';

interface OpenQuestion extends Question<unknown> {
  /** Takes the place of a choice in `choices`, or nothing to dismiss. */
  answer: (index?: number) => void;
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState<OpenQuestion | null>(null);
  const dismissLast = useRef<() => void>(null);

  const confirm = useCallback<Confirm>(
    (question) =>
      new Promise((resolve) => {
        const answer = (index?: number) => {
          const choice = index === undefined ? undefined : question.choices[index];
          setOpen(null);
          resolve(choice ? choice.value : null);
        };
        // A question that is replaced counts as dismissed, so its caller is not left waiting.
        dismissLast.current?.();
        dismissLast.current = answer;
        setOpen({ ...question, answer });
      }),
    [],
  );

  return (
    <ConfirmContext value={confirm}>
      {children}
      {open && (
        <Dialog visible title={open.title} message={open.message} onClose={open.answer}>
          {open.choices.map(({ label, danger }, index) => (
            <Button
              key={index}
              label={label}
              kind={open.choices.length === 1 ? 'primary' : 'tonal'}
              tone={danger ? 'error' : undefined}
              onPress={() => open.answer(index)}
            />
          ))}
          <Button
            kind="tonal"
            tone="neutral"
            label={open.dismissLabel ?? t('controls.cancel')}
            onPress={open.answer}
          />
        </Dialog>
      )}
    </ConfirmContext>
  );
}

export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm needs a ConfirmProvider above it.');
  return confirm;
}
