import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './tables';

type Value = string | number;
type Argument = Value | Record<string, Value>;

/** Longer lists are batches, whose size seldom repeats. */
const MOST_KEPT_VALUES = 40;

/** Stands for the value at this place among the arguments, while a query is built. */
class Slot {
  constructor(readonly place: number) {}
}

function slotsFor<Args extends Argument[]>(args: Args) {
  let place = 0;
  const slot = () => new Slot(place++);
  return args.map((arg) =>
    typeof arg === 'object'
      ? Object.fromEntries(Object.keys(arg).map((key) => [key, slot()]))
      : slot(),
  ) as unknown as Args;
}

/**
 * A query that every sync runs. Building it costs more than running it, so it is built once for
 * each dialect and number of values. `build` may pass its arguments on, but not look at them.
 */
export function prepared<Args extends Argument[], Row>(
  build: (db: Db, ...args: Args) => Compilable<Row>,
) {
  const kept = new Map<string, CompiledQuery<Row>>();
  return async (db: Db, ...args: Args) => {
    const values = args.flatMap((arg) => (typeof arg === 'object' ? Object.values(arg) : arg));
    const shape = `${db.introspection.constructor.name} ${values.length}`;
    const query = kept.get(shape) ?? build(db, ...slotsFor(args)).compile();
    if (values.length <= MOST_KEPT_VALUES) kept.set(shape, query);
    const parameters = query.parameters.map((value) =>
      value instanceof Slot ? values[value.place] : value,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
