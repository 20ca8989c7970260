import { useHotkeys, useLocalStorage } from '@mantine/hooks';

/** Speech input sets single keys off by accident, so WCAG asks for a way to turn them off. */
export function useShortcutsOn() {
  return useLocalStorage({ key: 'console-shortcuts', defaultValue: true });
}

/** Single keys, which rest while a field has the focus or a dialog is open. */
export function useShortcuts(shortcuts: [key: string, act: () => void][]) {
  const [areOn] = useShortcutsOn();
  const outsideDialogs = (act: () => void) => () => {
    if (!document.querySelector('[role="dialog"]')) act();
  };
  useHotkeys(areOn ? shortcuts.map(([key, act]) => [key, outsideDialogs(act)]) : []);
}
