import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { roundTo } from '@tracker/domain/arithmetic';
import { compareText } from '@tracker/domain/collections';
import { runCommand } from '../command';
import { ROOT } from '../paths';
import { STAPLES } from './staples';
import { readUsdaFoods, type UsdaFood } from './usda';

const CATALOG = join(ROOT, 'domain/src/catalog');

/** Baby, fast and restaurant foods. */
const LEFT_OUT_GROUPS = ['0300', '2100', '3600'];
/** A whey isolate with 58 g of protein, where such powders have about 90. */
const IMPLAUSIBLE = ['14058'];
/** The USDA writes brands in capitals. */
const BRAND = /\b(?!USDA\b)[A-Z][A-Z'&-]{2,}\b/;

const isGeneric = ({ number, group, name }: UsdaFood) =>
  !LEFT_OUT_GROUPS.includes(group) && !IMPLAUSIBLE.includes(number) && !BRAND.test(name);

type Row = UsdaFood & { measures?: Record<string, number> };

const rowOf = ({ number, name, kcal, protein, carbs, fat, measures }: Row) =>
  JSON.stringify([
    number,
    name.replace(/\s+/g, ' ').trim(),
    kcal,
    ...[protein, carbs, fat].map((grams) => roundTo(grams, 1)),
    ...(measures ? [measures] : []),
  ]);

await runCommand(() => {
  const foods = readUsdaFoods();
  const staples = STAPLES.map(([number, name, measures]) => {
    const food = foods.find((each) => each.number === number);
    if (!food) throw new Error(`The USDA has no food ${number} for “${name}”.`);
    return { ...food, name, measures };
  });
  // The shorter a description, the plainer the food.
  const others = foods
    .filter(
      (food) =>
        isGeneric(food) &&
        !staples.some(({ number, name }) => number === food.number || name === food.name),
    )
    .sort((a, b) => a.name.length - b.name.length || compareText(a.name, b.name));

  const list = (rows: Row[]) => `[\n${rows.map(rowOf).join(',\n')}\n]\n`;
  writeFileSync(join(CATALOG, 'staples.generated.json'), list(staples));
  writeFileSync(join(CATALOG, 'foods.generated.json'), list(others));
  console.log(`Wrote ${staples.length} staples and ${others.length} other foods.`);
});
