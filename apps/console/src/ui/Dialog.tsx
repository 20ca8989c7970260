import { Modal, type ModalProps } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { useEffect, useState } from 'react';

/** Open for as long as it is drawn. */
export function Dialog({ title, ...props }: Omit<ModalProps, 'opened'>) {
  // It goes away without ever being closed, so Mantine does not hand the focus back.
  const [opener] = useState(document.activeElement as HTMLElement | null);
  useEffect(() => () => opener?.focus(), [opener]);
  // In a small window, the news of the last action would cover this one's buttons.
  useEffect(() => notifications.clean(), []);

  return <Modal opened title={<b aria-live="polite">{title}</b>} {...props} />;
}
