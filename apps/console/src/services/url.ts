import { useSearchParams } from 'react-router';

/** State that lives in the address, so that every view can be bookmarked and passed on. */
export function useUrlState(name: string, initial = '') {
  const [params, setParams] = useSearchParams();

  function setValue(value: string) {
    const next = new URLSearchParams(location.search);
    if (value === initial) next.delete(name);
    else next.set(name, value);
    setParams(next, { replace: true });
  }
  return [params.get(name) ?? initial, setValue] as const;
}

/** The same, for one of a few values. The first is the default. */
export function useUrlChoice<Value extends string>(
  name: string,
  choices: readonly [Value, ...Value[]],
): [Value, (value: Value) => void] {
  const [value, setValue] = useUrlState(name, choices[0]);
  return [choices.find((choice) => choice === value) ?? choices[0], setValue];
}
