import { Activity } from 'react';
import { useSession } from '../services/session';
import { Frame } from './Frame';
import { SignInPage } from './SignInPage';

/** Signing in happens at the address that was asked for, and an expired page waits behind it. */
export function Console() {
  const session = useSession();
  const isSignedIn = Boolean(session?.accessToken);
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
