import { Button, Loader, type ButtonProps } from '@mantine/core';

interface Props extends ButtonProps {
  isBusy: boolean;
  type?: 'submit';
  onClick?(): unknown;
}

/** Ignores presses while its work goes on. Mantine's `loading` disables it, which drops the focus. */
export function BusyButton({ isBusy, onClick, leftSection, ...props }: Props) {
  return (
    <Button
      {...props}
      aria-busy={isBusy}
      leftSection={isBusy ? <Loader size={16} color="currentColor" /> : leftSection}
      onClick={(event) => (isBusy ? event.preventDefault() : onClick?.())}
    />
  );
}
