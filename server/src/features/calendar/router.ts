import {z} from 'zod';
import {defineOperation} from '../../http/operation.ts';
import {createListSchema} from '../../http/pagination.ts';
import {STAFF_ROLES} from '../../http/principal.ts';
import type {Feature} from '../Feature.ts';
import {listDayCounts} from './listDayCounts.ts';
import {dayCountsSchema, monthSchema} from './schemas.ts';

const MAX_DAYS_IN_MONTH = 31;

export const calendarFeature: Feature = {
  name: 'calendar',
  operations: [
    defineOperation({
      operationId: 'getCalendarMonth',
      method: 'get',
      path: '/calendar',
      summary: 'Count the bookings on each day of a month',
      access: STAFF_ROLES,
      query: z.object({month: monthSchema}),
      response: createListSchema(dayCountsSchema).meta({id: 'CalendarMonth'}),
      async handle({query}, {database}) {
        const days = await listDayCounts(database, `${query.month}-01`, MAX_DAYS_IN_MONTH);
        return {items: days.filter(day => day.date.startsWith(query.month)), nextCursor: null};
      },
    }),
  ],
};
