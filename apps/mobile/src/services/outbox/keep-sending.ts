import { onForeground } from '../foreground';
import { onReconnect } from '../online';
import { useSession } from '../session';
import { outbox } from './device-outbox';
import type { Contents } from './items';

const FIRST_PAUSE_MS = 2000;
const LONGEST_PAUSE_MS = 60_000;

const idsOf = ({ items }: Contents, parked: boolean) =>
  items.filter((item) => item.parked === parked).map((item) => item.id);

/** Whether an item was added, or a parked one was retried or is out of the way. */
function hasNewWork(now: Contents, before: Contents): boolean {
  const waited = idsOf(before, false);
  const stillParked = idsOf(now, true);
  return (
    idsOf(now, false).some((id) => !waited.includes(id)) ||
    idsOf(before, true).some((id) => !stillParked.includes(id))
  );
}

/**
 * Flushes at launch, on a new item, a sign-in, a reconnect and a return to the foreground. The
 * system can be wrong about the network, so a timer also tries, ever less often.
 */
export function keepSending(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flush(pause = FIRST_PAUSE_MS) {
    clearTimeout(timer);
    timer = setTimeout(() => flush(Math.min(pause * 2, LONGEST_PAUSE_MS)), pause);
    // Another tab may hold the database. That tab does the sending until it closes.
    outbox.flush().catch(() => {});
  }

  const stops = [
    onForeground(() => flush()),
    onReconnect(() => flush()),
    useSession.subscribe((now, before) => {
      if (now.status === 'open' && before.status !== 'open') flush();
    }),
    outbox.contents.subscribe((now, before) => {
      if (now && before && hasNewWork(now, before)) flush();
    }),
  ];
  flush();

  return () => {
    clearTimeout(timer);
    for (const stop of stops) stop();
  };
}
