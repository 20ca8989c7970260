import { Kbd, SegmentedControl, TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { Search } from 'lucide-react';
import { useRef, useState } from 'react';
import { useShortcuts } from './shortcuts';

interface Filter<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

/** `/` goes to it, and Enter or Escape leaves it for the other keys. */
export function SearchBox({ label, value, onChange, hint }: Filter<string> & { hint?: string }) {
  const input = useRef<HTMLInputElement>(null);
  const [typed, setTyped] = useState<string>();
  const report = useDebouncedCallback((text: string) => onChange(text.trim()), 200);
  useShortcuts([['/', () => input.current?.select()]]);

  return (
    <TextInput
      ref={input}
      type="search"
      aria-label={label}
      placeholder={hint ?? label}
      maxLength={200}
      w={360}
      maw="100%"
      leftSection={<Search size={16} />}
      rightSection={!value && <Kbd size="xs">/</Kbd>}
      value={typed ?? value}
      onChange={({ target }) => {
        setTyped(target.value);
        report(target.value);
      }}
      onKeyDown={({ key, currentTarget }) => {
        if (key === 'Enter' || key === 'Escape') currentTarget.blur();
      }}
      onBlur={() => {
        report.flush();
        setTyped(undefined);
      }}
    />
  );
}

export function Choice<Value extends string>(
  props: Filter<Value> & { labels: Record<Value, string> },
) {
  return (
    <SegmentedControl
      aria-label={props.label}
      className="plate"
      bg="var(--mantine-color-body)"
      color="brand"
      withItemsBorders={false}
      transitionDuration={0}
      styles={{ root: { flexWrap: 'wrap', width: 'fit-content' } }}
      data={Object.entries<string>(props.labels).map(([value, label]) => ({ value, label }))}
      value={props.value as string}
      onChange={(value) => props.onChange(value as Value)}
    />
  );
}
