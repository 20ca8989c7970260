import { Activity, lazy, Suspense } from 'react';
import { useMatch } from 'react-router';
import { useSession } from '../services/session';
import { Frame } from './Frame';
import { SignInPage } from './SignInPage';

const InvitationPage = lazy(() => import('./InvitationPage'));

/** Signing in happens at the address that was asked for, and an expired page waits behind it. */
export function Console() {
  const session = useSession();
  const isSignedIn = Boolean(session?.accessToken);
  if (useMatch('/invitation')) {
    return (
      <Suspense>
        <InvitationPage />
      </Suspense>
    );
  }

  return (
    <>
      {!isSignedIn && <SignInPage expired={session?.user} />}
      {session && (
        <Activity key={session.user.id} mode={isSignedIn ? 'visible' : 'hidden'}>
          <Frame user={session.user} />
        </Activity>
      )}
    </>
  );
}
