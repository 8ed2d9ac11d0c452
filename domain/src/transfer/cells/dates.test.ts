import { describe, expect, it } from 'vitest';
import { groupBy } from '../../collections';
import { numberOf, secondsOf } from './cells';
import { stampOf } from './dates';
import { monthNames } from './month-names';

describe('dates', () => {
  it.each([
    '2026-04-17 14:05:09',
    '2026-04-17T14:05:09.000+02:00',
    '2026/4/17 14:05',
    '17.04.2026 14:05',
    '17/04/26 2:05:09 PM',
    '17 Apr 2026, 14:05',
    'Apr 17, 2026, 2:05\u202fPM',
    '17-APR-26 14:05',
    '17 abr 2026, 2:05 p. m.',
    'mar, 17 de abr. de 2026, 14:05',
    '17 avr. 2026, 14:05',
    '17 NİS 2026, 14:05',
    '17 апр. 2026 г., 14:05',
    '2026年4月17日 下午2:05',
    '2026. 4. 17. 오후 2:05',
    '46129,586910',
    '17.4.2026 14.05',
    '17 avr. 2026, 14 h 05',
  ])('reads %s', (cell) => {
    expect(stampOf(cell, 'dmy')).toEqual({ date: '2026-04-17', minutes: 14 * 60 + 5 });
  });

  it.each([
    ['ene feb mar abr may jun jul ago sept oct nov dic'],
    ['jan fev mar abr mai jun jul ago set out nov dez'],
    ['Oca Şub Mar Nis May Haz Tem Ağu Eyl Eki Kas Ara'],
    ['janv. févr. mars avr. mai juin juil. août sept. oct. nov. déc.'],
    ['Jan. Feb. März Apr. Mai Juni Juli Aug. Sep. Okt. Nov. Dez.'],
    ['Jän Febr Mrz Apr Mai Jun Jul Aug Sept Okt Nov Dez'],
    ['jan fév mar avr mai juin juill. aoû sep oct nov déc'],
  ])('knows the months %s', (names) => {
    const months = names
      .split(' ')
      .map((name) => stampOf(`3 ${name} 2025`, 'dmy')?.date.slice(5, 7));
    expect(months.map(Number)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]);
  });

  it('has no name that two languages give to different months', () => {
    const clashes = [...groupBy(monthNames(), ([name]) => name)].filter(
      ([, entries]) => new Set(entries.map(([, month]) => month)).size > 1,
    );
    expect(clashes).toEqual([]);
  });

  it('tells midnight from noon, and a date without a time', () => {
    expect(stampOf('Apr 7, 2026, 12:05 AM', 'dmy').minutes).toBe(5);
    expect(stampOf('Apr 7, 2026, 12:05 PM', 'dmy').minutes).toBe(725);
    expect(stampOf('46129', 'dmy')).toEqual({ date: '2026-04-17' });
  });

  it.each([
    '',
    'Total',
    '2026-02-30',
    '2026-04-17 25:00',
    '17 Xyz 2026',
    '17 jui 2026',
    '1899-12-30',
    '00012',
  ])('refuses "%s"', (cell) => expect(stampOf(cell, 'dmy')).toBeUndefined());
});

describe('cells', () => {
  it.each([
    '1h 13m',
    '1h 13min',
    '1小时13分钟',
    '1 Std. 13 Min.',
    '1sa 13dk',
    '73m',
    '4380',
    '1:13:00',
    '1h 12m 60s',
  ])('reads the duration %s', (cell) => expect(secondsOf(cell)).toBe(4380));

  it.each(['1002.5', '1002,5', '1,002.5', '1.002,5', '1 002,5', '1.0025E+03', '１００２．５'])(
    'reads the number %s',
    (cell) => expect(numberOf(cell)).toBe(1002.5),
  );

  it.each(['n/a', 'Infinity', '0x10', '1.2.3', 'about 5'])('refuses the number %s', (cell) =>
    expect(numberOf(cell)).toBeNaN(),
  );
});
