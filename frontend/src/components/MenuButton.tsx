import { useState, type ComponentProps } from 'react';
import { ActionSheet, type SheetAction } from './ActionSheet';
import { IconButton } from './IconButton';

interface Props extends Pick<ComponentProps<typeof IconButton>, 'label' | 'tone' | 'color' | 'disabled'> {
  /** The sheet's title. */
  title: string;
  actions: readonly SheetAction[];
}

/** A three-dot button that opens `actions` in a sheet. */
export function MenuButton({ title, actions, ...button }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton {...button} icon="dots-vertical" onPress={() => setIsOpen(true)} />
      <ActionSheet visible={isOpen} title={title} actions={actions} onClose={() => setIsOpen(false)} />
    </>
  );
}
