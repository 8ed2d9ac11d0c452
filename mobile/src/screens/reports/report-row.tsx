import { retryReport } from '@tracker/client/account';
import { datedTitleOf, periodOf, REPORT_FEATURES } from '@tracker/domain/reports/periods';
import type { Report } from '@tracker/domain/schema/report';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/controls/button';
import { Row } from '@/components/layout/row';
import { announce } from '@/services/announce';
import { useToday } from '@/state/clock';
import { useFeature } from '@/state/feature';
import { useOnline } from '@/state/online';
import { useAppDispatch } from '@/state/store';

function Retry({ id, title }: { id: string; title: string }) {
  const dispatch = useAppDispatch();
  const [isBusy, setBusy] = useState(false);
  async function retry() {
    setBusy(true);
    const outcome = await dispatch(retryReport(id));
    setBusy(false);
    if (!outcome.ok) announce(outcome.message, { isError: true });
  }
  return (
    <Button
      compact
      label="Retry"
      aria-label={`Retry ${title}`}
      busy={isBusy}
      onPress={() => void retry()}
    />
  );
}

export function ReportRow({ report }: { report: Report }) {
  // Any paid tier reads every report that it has, but the Paywall names the plan that writes this kind.
  const { allowed } = useFeature('monthlyReport');
  const { openPaywall } = useFeature(REPORT_FEATURES[report.period]);
  const isOnline = useOnline();
  const title = datedTitleOf(periodOf(report), useToday());
  switch (report.status) {
    case 'pending':
      return (
        <Row title={title} subtitle={isOnline ? 'Being written' : 'Waiting for a connection'} />
      );
    case 'failed':
      return (
        <Row
          title={title}
          subtitle="Could not be written"
          subtitleTone="danger"
          trailing={<Retry key={report.id} id={report.id} title={title} />}
        />
      );
    case 'ready':
      return (
        <Row
          title={title}
          subtitle={allowed ? report.content?.verdict : undefined}
          chevron={allowed}
          locked={!allowed}
          onPress={allowed ? () => router.push(`/report/${report.id}`) : openPaywall}
        />
      );
  }
}
