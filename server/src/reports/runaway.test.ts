import { expect, it } from 'vitest';
import { squat, trainingBlock } from '../../../domain/test/training-block';
import { onEachDatabase } from '../../test/databases';
import { athleteOn, eventually, serveReports } from '../../test/reports';

onEachDatabase((newDatabase) => {
  it('serves others, and stops when asked, while it writes on 10,000 copies of an exercise', async () => {
    const server = await serveReports({ database: await newDatabase() });
    const [hoarder, other] = [await athleteOn(server), await athleteOn(server, 'b@example.com')];
    const copies = Array.from({ length: 10_000 }, (_, at) => ({ ...squat, id: `copy-${at}` }));
    const begun = server.db.selectFrom('report_jobs').select('kind').where('attempts', '>', 0);
    await hoarder.write(copies, trainingBlock());
    await eventually(async () => expect(await begun.execute()).not.toEqual([]));

    await other.write(trainingBlock());
    await eventually(async () =>
      expect(Object.values(await other.statuses())).toEqual(['ready', 'ready']),
    );
    expect((await server.app.inject('/health')).statusCode).toBe(200);
    await server.close();
  });
});
