/** Not SQLite, which is slow to load and opens in one tab only: saved cards must wait for neither. */
import type * as phone from './key-values';

const PREFIX = 'app/';

export const readValues: typeof phone.readValues = () =>
  new Map(
    Object.entries<string>({ ...localStorage })
      .filter(([key]) => key.startsWith(PREFIX))
      .map(([key, value]) => [key.slice(PREFIX.length), value]),
  );

export const writeValue: typeof phone.writeValue = async (key, value) => {
  if (value === null) localStorage.removeItem(PREFIX + key);
  else localStorage.setItem(PREFIX + key, value);
};

export const watchValues: typeof phone.watchValues = (listener) => {
  addEventListener('storage', ({ key, newValue }) => {
    if (key?.startsWith(PREFIX)) listener(key.slice(PREFIX.length), newValue);
  });
};
