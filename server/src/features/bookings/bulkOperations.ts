import {defineOperation, type Operation} from '../../http/operation.ts';
import {createListSchema} from '../../http/pagination.ts';
import {STAFF_ROLES} from '../../http/principal.ts';
import {assignBookings} from './assignBookings.ts';
import {
  bulkAssignSchema,
  bulkRescheduleSchema,
  bulkResultSchema,
  bulkSelectionSchema,
  bulkStatusSchema,
} from './bulkSchemas.ts';
import {assignmentOptionSchema, capacityProblemSchema} from './capacitySchemas.ts';
import {changeBookingStatus} from './changeBookingStatus.ts';
import {listAssignmentOptions} from './listAssignmentOptions.ts';
import {rescheduleBookings} from './rescheduleBookings.ts';
import {runBulkAction} from './runBulkAction.ts';
import {unassignBookings} from './unassignBookings.ts';

export const bulkOperations: Operation[] = [
  defineOperation({
    operationId: 'listAssignmentOptions',
    method: 'post',
    path: '/bookings/bulk/assignment-options',
    summary: "List the active drivers, with each one's load if given these bookings",
    access: STAFF_ROLES,
    body: bulkSelectionSchema,
    response: createListSchema(assignmentOptionSchema).meta({id: 'AssignmentOptionList'}),
    handle: async ({body}, dependencies) => ({
      items: await listAssignmentOptions(dependencies, body.bookingIds),
      nextCursor: null,
    }),
  }),
  defineOperation({
    operationId: 'assignBookings',
    method: 'post',
    path: '/bookings/bulk/assign',
    summary: "Assign bookings to a driver and the driver's vehicle",
    access: STAFF_ROLES,
    body: bulkAssignSchema,
    response: bulkResultSchema,
    problemExtensions: capacityProblemSchema,
    handle: ({body, principal}, dependencies) =>
      runBulkAction(dependencies, assignBookings, {
        actorId: principal.id,
        input: body,
        isAssignment: true,
      }),
  }),
  defineOperation({
    operationId: 'unassignBookings',
    method: 'post',
    path: '/bookings/bulk/unassign',
    summary: 'Return assigned bookings to pending',
    access: STAFF_ROLES,
    body: bulkSelectionSchema,
    response: bulkResultSchema,
    handle: ({body, principal}, dependencies) =>
      runBulkAction(dependencies, unassignBookings, {actorId: principal.id, input: body}),
  }),
  defineOperation({
    operationId: 'changeBookingStatus',
    method: 'post',
    path: '/bookings/bulk/status',
    summary: 'Change the status of bookings',
    access: STAFF_ROLES,
    body: bulkStatusSchema,
    response: bulkResultSchema,
    handle: ({body, principal}, dependencies) =>
      runBulkAction(dependencies, changeBookingStatus, {actorId: principal.id, input: body}),
  }),
  defineOperation({
    operationId: 'rescheduleBookings',
    method: 'post',
    path: '/bookings/bulk/reschedule',
    summary: 'Move bookings to another date',
    access: STAFF_ROLES,
    body: bulkRescheduleSchema,
    response: bulkResultSchema,
    handle: ({body, principal}, dependencies) =>
      runBulkAction(dependencies, rescheduleBookings, {actorId: principal.id, input: body}),
  }),
];
