import { fireEvent, screen } from '@testing-library/react-native';
import { workoutsOf } from '@tracker/domain/logbook/plan';
import { pickFile, shareFile } from '@/services/files';
import { planned, profile, weighIn, workout } from '../../../../domain/test/builders';
import { advance, renderScreen } from '../../../test/render';
import { ExportScreen } from './export-screen';
import { ImportScreen } from './import-screen';

jest.mock('@/services/files', () => ({ pickFile: jest.fn(), shareFile: jest.fn() }));

async function press(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advance(200);
}

function offer(text: string, size = text.length) {
  const bytes = jest.fn(async () => new TextEncoder().encode(text));
  jest.mocked(pickFile).mockResolvedValueOnce({ name: 'log.csv', size, bytes });
  return bytes;
}

test('Import asks what the file cannot tell, and stores nothing before the last step', async () => {
  const app = await renderScreen(ImportScreen, { records: [profile()] });
  offer('Date,Exercise,Weight,Reps\n3/4/2026,Deadlift,315,5');
  await press('Choose file');
  await press(/Month, then day/);
  await press(/Pounds/);
  expect(screen.getByText('142.9 kg')).toBeOnTheScreen();
  await press('Review exercises');
  expect(app.logbook().history.sessions).toHaveLength(0);

  await press('Import 1 session');
  expect(app.logbook().history.byExercise.get('deadlift')[0].session.date).toBe('2026-03-04');
});

test('Import halves the dumbbell weights that the athlete calls a pair’s total', async () => {
  const app = await renderScreen(ImportScreen, { records: [profile()] });
  offer('Date,Exercise,kg,Reps\n2026-12-28,Dumbbell Curl,32,10\n2026-12-28,Goblet Squat,30,10');
  await press('Choose file');
  await press('Review exercises');
  await press('Review dumbbells');
  await press('All');
  fireEvent.press(screen.getByRole('switch', { name: /Goblet Squat/ }));
  expect(screen.getByText('Last 32 kg, counts as 16 kg each')).toBeOnTheScreen();

  await press('Import 1 session');
  const [{ performances }] = app.logbook().history.sessions;
  expect(performances.map(({ sets }) => sets[0].weightKg)).toEqual([16, 30]);
});

test('the imported workouts become the program on a tap, which can be undone', async () => {
  const app = await renderScreen(ImportScreen, {
    records: [profile(), workout('Generated', [planned('back-squat')])],
  });
  const names = () => workoutsOf(app.logbook()).map(({ name }) => name);
  offer('Date,Workout Name,Exercise,kg,Reps\n2026-12-29,Pull day,Deadlift,140,5');
  await press('Choose file');
  await press('Review exercises');
  await press('Import 1 session');
  expect(screen.getByText(/^Holding at 140/)).toBeOnTheScreen();
  expect(screen.getByText('Next')).toBeOnTheScreen();
  expect(names()).toEqual(['Generated']);

  await press('Use as my program');
  expect(names()).toEqual(['Pull day']);
  await press('Undo');
  expect(names()).toEqual(['Generated']);
});

test('Import refuses a file over 50 MB without reading it', async () => {
  await renderScreen(ImportScreen, { records: [profile()] });
  const bytes = offer('', 60_000_000);
  await press('Choose file');
  expect(screen.getByText('The file is larger than 50 MB.')).toBeOnTheScreen();
  expect(bytes).not.toHaveBeenCalled();
});

test('Export says when sharing fails, and shares the ZIP on the next try', async () => {
  await renderScreen(ExportScreen, { records: [profile(), weighIn('2027-01-02', 81.4)] });
  jest.mocked(shareFile).mockRejectedValueOnce(new Error('No space left'));
  await press('Export');
  expect(screen.getByText('The file could not be shared. Try again.')).toBeOnTheScreen();

  await press('Export');
  expect(screen.queryByText(/could not be shared/)).toBeNull();
  expect(shareFile).toHaveBeenLastCalledWith(
    expect.objectContaining({ name: 'training-data-2027-01-04.zip', mimeType: 'application/zip' }),
  );
});
