import { readFile } from 'node:fs/promises';
import JSZip from 'jszip';
import { profile, session, weighIn } from '../../domain/test/builders';
import { expect, openTab, test } from '../support/test';
import { button } from '../support/training';

// A browser has no share sheet for files, so the web app hands the ZIP over as a download.
test('check 11: Export gives a ZIP of 4 CSV files', async ({ page, world }) => {
  await world.begin(
    profile(),
    weighIn('2027-01-02', 81.4),
    session('2027-01-02', [{ of: 'back-squat', kg: 102.5, reps: [5] }]),
  );
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Export data' }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export').click(),
  ]);

  expect(download.suggestedFilename()).toBe('training-data-2027-01-04.zip');
  const { files } = await JSZip.loadAsync(await readFile(await download.path()));
  expect(Object.keys(files)).toEqual([
    'sessions.csv',
    'sets.csv',
    'weigh-ins.csv',
    'food-entries.csv',
  ]);
  expect(await files['sets.csv'].async('string')).toContain(
    '2027-01-02,Workout,Squat,work,102.5,kg,5',
  );
  expect(await files['weigh-ins.csv'].async('string')).toContain('2027-01-02,81.4,kg');
});
