import { useState } from 'react';
import { Chips } from '@/components/controls/chips';
import { ReportsTab } from '@/screens/reports/reports-tab';
import { HistoryTab } from '@/screens/history/history-tab';
import { RecordsTab } from './records-tab';
import { WeightTab } from './weight-tab';

const TABS = ['Records', 'History', 'Weight', 'Reports'] as const;
const OPTIONS = TABS.map((tab) => ({ value: tab, label: tab }));

export function ProgressScreen() {
  const [tab, setTab] = useState<(typeof TABS)[number]>('Records');
  const tabs = <Chips tabs fill label="Progress" options={OPTIONS} value={tab} onChange={setTab} />;
  switch (tab) {
    case 'Records':
      return <RecordsTab tabs={tabs} />;
    case 'History':
      return <HistoryTab tabs={tabs} />;
    case 'Weight':
      return <WeightTab tabs={tabs} />;
    case 'Reports':
      return <ReportsTab tabs={tabs} />;
  }
}
