import { sessionsIn } from '@tracker/domain/logbook/sessions';
import { buildLogbook } from '@tracker/domain/logbook/apply';
import { dateFor } from '@tracker/domain/logbook/settings';
import { recordSchemas, type Change } from '@tracker/domain/schema/records';
import { writeReport } from '../writer';
import type { Assignment, Outcome, Reply, Request } from './messages';

/** Some ten times a long monthly report. The server and every device must hold it. */
const MAX_OUTCOME_BYTES = 250_000;
/** Nearly all records are shorter, and checking each one would double the time to read them. */
const LONG_RECORD = 1000;

const SCHEMAS = new Map(Object.entries(recordSchemas));

const records: Change[] = [];

/** Fields that this version does not know would only take up memory. */
function recordIn(body: string) {
  const record = JSON.parse(body) as Change;
  if (body.length < LONG_RECORD || 'deleted' in record) return record;
  return SCHEMAS.get(record.type)?.safeParse(record).data ?? record;
}

async function carryOut({ period, now, timeoutMs, model }: Assignment): Promise<Outcome> {
  const logbook = buildLogbook(records.splice(0));
  const warnings: string[] = [];
  const warn = (message: string) => void warnings.push(message);
  const asking = model && { settings: model, signal: AbortSignal.timeout(timeoutMs), warn };
  const outcome = {
    written: await writeReport(logbook, period, dateFor(logbook, now), asking),
    sessionIds: sessionsIn(logbook.history, period).map(({ session }) => session.id),
    warnings,
  };
  if (Buffer.byteLength(JSON.stringify(outcome)) <= MAX_OUTCOME_BYTES) return outcome;
  throw Object.assign(new Error('The report is too long'), { code: 'REPORT_TOO_LONG' });
}

const replyTo = (assignment: Assignment): Promise<Reply> =>
  carryOut(assignment).then(
    (outcome) => ({ outcome }),
    ({ name, message, stack, code }) => ({ failure: { name, message, stack, code } }),
  );

process.on('message', async (request: Request) => {
  if ('bodies' in request) records.push(...request.bodies.map(recordIn));
  process.send?.('assignment' in request ? await replyTo(request.assignment) : {});
});
process.on('disconnect', () => process.exit());
