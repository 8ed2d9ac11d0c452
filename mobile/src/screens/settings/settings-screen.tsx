import { selectSyncStatus } from '@tracker/client/selectors';
import { TIER_LABELS } from '@tracker/domain/billing';
import { profileOf, rackOf } from '@tracker/domain/logbook/settings';
import { GOAL_LABELS } from '@tracker/domain/program/labels';
import { reminderOf, wordReminderDays } from '@tracker/domain/reminder';
import { router, useIsFocused, type Href } from 'expo-router';
import { Row, type RowProps } from '@/components/layout/row';
import { Screen } from '@/components/layout/screen';
import { Section } from '@/components/layout/section';
import { Surface } from '@/components/layout/surface';
import { Span } from '@/components/text';
import { describeEnd } from '@/screens/paywall/plans';
import { useEntitlement, useTier } from '@/state/feature';
import { useLogbookSelector } from '@/state/logbook';
import { useAppSelector } from '@/state/store';
import { AccountSection } from './account-section';
import { DisplaySection } from './display-section';
import { describeSync } from './sync-words';
import { usePermission } from './use-permission';

function LinkRow({ href, value, ...row }: RowProps & { href: Href }) {
  return (
    <Row
      {...row}
      chevron
      value={value && <Span tone="caption">{value}</Span>}
      onPress={() => router.push(href)}
    />
  );
}

function ReminderRow() {
  const { days, time } = useLogbookSelector(reminderOf);
  const { isBlocked } = usePermission();
  const link = { title: 'Reminder', href: '/settings/reminder' };
  if (!days.length) return <LinkRow {...link} value="Off" />;
  if (isBlocked)
    return <LinkRow {...link} subtitle="Allow notifications to get it" subtitleTone="danger" />;
  return <LinkRow {...link} value={time} subtitle={wordReminderDays(days)} />;
}

function SubscriptionRow() {
  const tier = useTier();
  const end = describeEnd(useEntitlement(), tier === 'free');
  return <LinkRow title="Subscription" href="/paywall" value={TIER_LABELS[tier]} subtitle={end} />;
}

function SyncRow() {
  const isShown = useIsFocused();
  const summary = useAppSelector(
    (state) => describeSync(selectSyncStatus(state)),
    (a, b) => !isShown || a === b,
  );
  return <LinkRow title="Sync" href="/settings/sync" value={summary} />;
}

export function SettingsScreen() {
  const profile = useLogbookSelector(profileOf);
  const rack = useLogbookSelector(rackOf);
  return (
    <Screen title="Settings">
      <Surface>
        <SubscriptionRow />
      </Surface>
      <DisplaySection />
      <Section quiet title="Training">
        <Surface>
          <LinkRow
            title="Profile"
            href="/settings/profile"
            value={profile && GOAL_LABELS[profile.goal]}
          />
          <LinkRow
            title="Bar and plates"
            href="/settings/plates"
            value={`${rack.bar} ${rack.id}`}
          />
          <LinkRow title="Custom exercises" href="/settings/exercises" />
          <ReminderRow />
        </Surface>
      </Section>
      <Section quiet title="Data">
        <Surface>
          <SyncRow />
          <LinkRow title="Import history" href="/import" />
          <LinkRow title="Export data" href="/export" />
        </Surface>
      </Section>
      <AccountSection />
    </Screen>
  );
}
