import { router } from 'expo-router';
import { useState } from 'react';
import { clamp } from '@tracker/domain/arithmetic';
import {
  daysOf,
  fitsEquipment,
  LIBRARY,
  libraryFor,
} from '@tracker/domain/program/library/library';
import { trainingDaysOf } from '@tracker/domain/program/schedule/upcoming';
import { countOf } from '@tracker/domain/wording/numbers';
import { Chips } from '@/components/controls/chips';
import { Row } from '@/components/layout/row';
import { Screen } from '@/components/layout/screen';
import { Surface } from '@/components/layout/surface';
import { Text } from '@/components/text';
import { useToday } from '@/state/clock';
import { useLogbook } from '@/state/logbook';

const DAYS = [...new Set(LIBRARY.flatMap(daysOf))].sort();

export function LibraryScreen() {
  const logbook = useLogbook();
  const ownDays = trainingDaysOf(logbook, useToday());
  const [days, setDays] = useState(clamp(ownDays, Math.min(...DAYS), Math.max(...DAYS)));
  const templates = libraryFor(logbook, days);
  const needingGym = LIBRARY.filter((template) => !fitsEquipment(logbook, template)).length;

  return (
    <Screen title="Library" fact="Each becomes your own, to edit as you like" back="Program">
      <Chips
        fill
        label="Training days a week"
        options={DAYS.map((value) => ({ value, label: `${value} days` }))}
        value={days}
        onChange={setDays}
      />
      <Surface>
        {templates.map(({ id, name, description }) => (
          <Row
            key={id}
            chevron
            title={name}
            subtitle={description}
            onPress={() => router.push({ pathname: `/library/${id}`, params: { days } })}
          />
        ))}
      </Surface>
      {needingGym > 0 && (
        <Text variant="aside">{`${countOf(needingGym, 'more program')} need a gym, which you can add in Settings, under Profile.`}</Text>
      )}
    </Screen>
  );
}
