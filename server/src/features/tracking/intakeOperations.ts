import {promisify} from 'node:util';
import express from 'express';
import {defineOperation} from '../../http/operation.ts';
import {formReportSchema, jsonReportSchema, parseTrackerReport} from './osmandProtocol.ts';
import {recordPing} from './recordPing.ts';

const readFormBody = promisify(express.urlencoded());
const readJsonBody = promisify(express.json());

export const intakeOperations = [
  defineOperation({
    operationId: 'reportPosition',
    method: 'post',
    path: '/tracking/osmand',
    summary: 'Report a position in the body or query string. An invalid one is discarded with 200',
    access: 'public',
    rawBodies: {
      'application/x-www-form-urlencoded': formReportSchema,
      'application/json': jsonReportSchema,
    },
    status: 200,
    async handle({request, response}, dependencies) {
      await readFormBody(request, response);
      await readJsonBody(request, response);
      const fields = {...request.query, ...(request.body as object | undefined)};
      await recordPing(dependencies, parseTrackerReport(fields));
    },
  }),
  defineOperation({
    operationId: 'reportPositionInQuery',
    method: 'get',
    path: '/tracking/osmand',
    summary: 'Report a position in the query string. An invalid one is discarded with 200',
    access: 'public',
    query: formReportSchema,
    status: 200,
    handle: ({query}, dependencies) => recordPing(dependencies, parseTrackerReport(query)),
  }),
];
