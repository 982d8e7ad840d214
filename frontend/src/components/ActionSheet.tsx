import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  hint?: string;
  danger?: boolean;
  disabled?: boolean;
  selected?: boolean;
  /** Skips `onClose`, for an action that continues in another dialog of the same component. */
  keepOpen?: boolean;
  onPress: () => void;
}

interface Props {
  visible: boolean;
  onClose: () => void;
  title: string;
  actions: readonly SheetAction[];
}

/** Closes itself, then runs the chosen action. */
export function ActionSheet({ actions, ...sheet }: Props) {
  return (
    <Sheet {...sheet} padded={false}>
      {actions.map(({ label, hint, keepOpen, onPress, ...row }, index) => (
        <ListRow
          key={index}
          {...row}
          title={label}
          subtitle={hint}
          chevron={false}
          onPress={() => {
            if (!keepOpen) sheet.onClose();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
