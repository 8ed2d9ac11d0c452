import { getMockContext } from 'expo-router/testing-library';
import { foods, loadAhead, transfer } from './parts';

const mockLoaded = [];
jest.mock('@tracker/domain/catalog/other-foods', () => {
  mockLoaded.push('foods');
  return jest.requireActual('@tracker/domain/catalog/other-foods');
});
jest.mock('jszip', () => mockLoaded.push('zip'));
jest.mock('papaparse', () => mockLoaded.push('csv'));
jest.mock('@/services/notifier', () => ({}));
jest.mock('@/services/rest-notification', () => ({}));

test('a phone’s launch, which draws every tab, loads neither the foods nor the file formats', async () => {
  const routes = getMockContext(`${__dirname}/../../app`);
  // The root layout would start the real client, so what it draws stands in for it.
  for (const file of routes.keys()) if (file !== './_layout.tsx') routes(file);
  await import('../root/app');
  await loadAhead();
  expect(mockLoaded).toEqual([]);

  await Promise.all([foods.load(), transfer.load()]);
  expect(mockLoaded.sort()).toEqual(['csv', 'foods', 'zip']);
});
