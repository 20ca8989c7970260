import { Card, Divider, ErrorNotice, QueryView, Section, Toggle } from '../../ui';
import { PushOffer } from '../notifications';
import { useChangeProfile, useProfile } from './queries';
import { useT } from './strings';

export function NoticeSettings() {
  const t = useT();
  const profile = useProfile();
  const change = useChangeProfile();
  // A switch moves at once, and moves back if the change fails.
  const unsaved = change.isPending ? change.variables : {};

  return (
    <Section title={t('notices.title')}>
      <QueryView query={profile} quiet>
        {(saved) => (
          <Card>
            <Toggle
              label={t('notices.notifications')}
              detail={t('notices.notificationsDetail')}
              value={unsaved.notificationsEnabled ?? saved.notificationsEnabled}
              onChange={(notificationsEnabled) =>
                change.mutate({ ...unsaved, notificationsEnabled })
              }
            />
            <Divider />
            <Toggle
              label={t('notices.reminders')}
              detail={t('notices.remindersDetail')}
              value={unsaved.remindersEnabled ?? saved.remindersEnabled}
              onChange={(remindersEnabled) => change.mutate({ ...unsaved, remindersEnabled })}
            />
          </Card>
        )}
      </QueryView>
      {profile.data?.notificationsEnabled && <PushOffer evenIfDenied />}
      <ErrorNotice error={change.error} />
    </Section>
  );
}
