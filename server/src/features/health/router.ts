import {sql} from 'drizzle-orm';
import {z} from 'zod';
import {commonErrors} from '../../http/commonErrors.ts';
import {defineOperation} from '../../http/operation.ts';
import type {Feature} from '../Feature.ts';

export const healthFeature: Feature = {
  name: 'health',
  operations: [
    defineOperation({
      operationId: 'getHealth',
      method: 'get',
      path: '/health',
      summary: 'Check that the database answers',
      access: 'public',
      response: z.object({status: z.literal('ok')}).meta({id: 'Health'}),
      async handle(_input, {database}) {
        await database.execute(sql`select 1`).catch(() => {
          throw commonErrors.create('database_unavailable', 'The database did not answer');
        });
        return {status: 'ok' as const};
      },
    }),
  ],
};
