import { Suspense, useDeferredValue } from 'react';
import { Navigate, Route, Routes, useLocation, type Location } from 'react-router';
import type { Desk } from '../desk';
import { Empty, Loading, Page } from '../ui';
import { CrashGuard } from './CrashGuard';

const deskAt = ({ pathname }: Location) => pathname.split('/')[1];

function NoSuchPage() {
  return (
    <Page title="No such page">
      <Empty>This page does not exist, or is for admins only. Pick a desk from the menu.</Empty>
    </Page>
  );
}

export function OpenDesk({ desks }: { desks: Desk[] }) {
  const asked = useLocation();
  // The last desk stays while the next one's script loads. React would hold a spinner for 300 ms.
  const loaded = useDeferredValue(asked);
  const shown = deskAt(asked) === deskAt(loaded) ? asked : loaded;

  return (
    <Suspense fallback={<Loading />}>
      <CrashGuard key={deskAt(shown)}>
        <Routes location={shown}>
          <Route index element={<Navigate to={`/${desks[0]?.path}`} replace />} />
          {desks.map((desk) => (
            <Route key={desk.path} path={`${desk.path}/*`} element={<desk.Page />} />
          ))}
          <Route path="*" element={<NoSuchPage />} />
        </Routes>
      </CrashGuard>
    </Suspense>
  );
}
