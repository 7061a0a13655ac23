import { useState, type ReactNode } from 'react';

import { ConfirmSheet, IconButton, type IconComponent } from '../../ui';
import type { ApiMutation } from '../session';

interface RemoveButtonProps {
  icon: IconComponent;
  /** The argument of `mutation`. */
  id: string;
  mutation: ApiMutation<void, string>;
  title: string;
  message: string;
  confirmLabel: string;
}

/** Runs `mutation` after a confirmation. */
export function RemoveButton({ icon, id, mutation, ...texts }: RemoveButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  function openSheet(): void {
    mutation.reset();
    setIsOpen(true);
  }

  return (
    <>
      <IconButton icon={icon} variant="plain" label={texts.confirmLabel} onPress={openSheet} />
      <ConfirmSheet
        {...texts}
        destructive
        visible={isOpen}
        onClose={closeSheet}
        onConfirm={() => mutation.mutate(id, { onSuccess: closeSheet })}
        loading={mutation.isPending}
        error={mutation.error}
      />
    </>
  );
}
