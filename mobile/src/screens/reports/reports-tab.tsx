import { syncNow } from '@tracker/client/sync/commands';
import { reportsToList, wordNextReport } from '@tracker/domain/reports/awaited';
import { REPORT_FEATURES } from '@tracker/domain/reports/periods';
import { PERIOD_KINDS, type PeriodKind } from '@tracker/domain/schema/report';
import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/layout/row';
import { ListScreen } from '@/components/layout/screen';
import { Column } from '@/components/layout/stack';
import { Text } from '@/components/text';
import { Surface } from '@/components/layout/surface';
import { useToday } from '@/state/clock';
import { useFeature, useTier } from '@/state/feature';
import { useLogbook } from '@/state/logbook';
import { useOnline } from '@/state/online';
import { useAppDispatch } from '@/state/store';
import { space } from '@/theme/tokens';
import { ReportRow } from './report-row';

const ASK_AGAIN_MS = 3000;

const KINDS = {
  week: { title: 'Weekly report', offer: 'What to do next, each Monday. With Elite.' },
  month: { title: 'Monthly report', offer: 'Whether your program works, on the 1st. With Pro.' },
};

function NextReport({ kind }: { kind: PeriodKind }) {
  const [logbook, today] = [useLogbook(), useToday()];
  const { allowed, openPaywall } = useFeature(REPORT_FEATURES[kind]);
  const { title, offer } = KINDS[kind];
  if (!allowed) return <Row title={title} subtitle={offer} locked onPress={openPaywall} />;
  return <Row title={title} subtitle={wordNextReport(logbook, kind, today)} />;
}

function NextReports() {
  return (
    <Column style={styles.next}>
      <Surface>
        {PERIOD_KINDS.map((kind) => (
          <NextReport key={kind} kind={kind} />
        ))}
      </Surface>
      <Text variant="axis">
        Reports read your notes. They leave your server only for a language model that its host has
        set, and each report says whether one read them.
      </Text>
    </Column>
  );
}

/** Reports arrive by sync, which by itself asks only once a minute. */
function useSyncWhile(isWaiting: boolean) {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      if (!isWaiting) return undefined;
      const sync = () => void dispatch(syncNow());
      const timer = setInterval(sync, ASK_AGAIN_MS);
      sync();
      return () => clearInterval(timer);
    }, [dispatch, isWaiting]),
  );
}

export function ReportsTab({ tabs }: { tabs: ReactNode }) {
  const [logbook, tier, today, isOnline] = [useLogbook(), useTier(), useToday(), useOnline()];
  const reports = reportsToList(logbook, tier, today);
  useSyncWhile(isOnline && reports.some(({ status }) => status === 'pending'));
  return (
    <ListScreen
      title="Progress"
      list={{
        data: reports,
        keyExtractor: ({ id }) => id,
        renderItem: ({ item }) => <ReportRow report={item} />,
        ListFooterComponent: NextReports,
      }}
    >
      {tabs}
      {!isOnline && (
        <Surface>
          <Row title="Offline" subtitle="Saved reports can be read. New ones need a connection." />
        </Surface>
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({ next: { marginTop: space.sm } });
