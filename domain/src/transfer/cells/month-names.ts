import type { Month } from 'date-fns';
import { ca } from 'date-fns/locale/ca';
import { cs } from 'date-fns/locale/cs';
import { da } from 'date-fns/locale/da';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fi } from 'date-fns/locale/fi';
import { fr } from 'date-fns/locale/fr';
import { hu } from 'date-fns/locale/hu';
import { id } from 'date-fns/locale/id';
import { it } from 'date-fns/locale/it';
import { nb } from 'date-fns/locale/nb';
import { nl } from 'date-fns/locale/nl';
import { pl } from 'date-fns/locale/pl';
import { pt } from 'date-fns/locale/pt';
import { ro } from 'date-fns/locale/ro';
import { ru } from 'date-fns/locale/ru';
import { sv } from 'date-fns/locale/sv';
import { tr } from 'date-fns/locale/tr';
import { uk } from 'date-fns/locale/uk';
import { fold } from './cells';

const LOCALES = [ca, cs, da, de, enUS, es, fi, fr, hu, id, it, nb, nl, pl, pt, ro, ru, sv, tr, uk];
const MONTHS = Array.from({ length: 12 }, (_, month) => month as Month);

/** Every spelling of every month, with its number from 1. */
export const monthNames = () =>
  LOCALES.flatMap(({ localize }) =>
    MONTHS.flatMap((month) =>
      (['abbreviated', 'wide'] as const).flatMap((width) =>
        (['formatting', 'standalone'] as const).map((context) => {
          const name = localize.month(month, { width, context });
          return [fold(name).replace(/^d(e |')|\.$/g, ''), month + 1] as const;
        }),
      ),
    ),
  );

const SHORTEST = 3;
/** How Excel and older phones shorten the German March. */
const MRZ = ['mrz', 3] as const;

/** Platforms shorten a name differently (`juil.`, `juill.`), so any start of only one month counts. */
function monthsByWord() {
  const names = monthNames();
  const starts = new Map<string, number | undefined>([MRZ]);
  for (const [name, month] of names)
    for (let length = SHORTEST; length < name.length; length++) {
      const start = name.slice(0, length);
      starts.set(start, !starts.has(start) || starts.get(start) === month ? month : undefined);
    }
  return new Map([...starts, ...names]);
}

// Built on first use, since only an import needs it.
let months: ReadonlyMap<string, number | undefined> | undefined;

/** The month that a folded word names, in any of the languages. */
export const monthNamed = (word: string) => (months ??= monthsByWord()).get(word);
