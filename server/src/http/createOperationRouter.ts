import {promisify} from 'node:util';
import express, {Router, type Request, type RequestHandler} from 'express';
import type {Dependencies} from '../dependencies.ts';
import {authenticateToken, getBearerToken} from '../features/auth/authenticateToken.ts';
import {commonErrors} from './commonErrors.ts';
import type {Operation} from './operation.ts';
import {parseInput} from './parseInput.ts';
import type {Principal} from './principal.ts';

const readJsonBody = promisify(express.json({limit: '256kb'}));

async function authorizeRequest(
  operation: Operation,
  request: Request,
  dependencies: Dependencies,
): Promise<Principal | null> {
  if (operation.access === 'public') {
    return null;
  }
  const principal = await authenticateToken(dependencies, getBearerToken(request.headers), {
    extendsSession: true,
  });
  if (!operation.access.includes(principal.role)) {
    throw commonErrors.create(
      'forbidden',
      `Role ${principal.role} may not call ${operation.operationId}`,
    );
  }
  return principal;
}

function createRequestHandler(operation: Operation, dependencies: Dependencies): RequestHandler {
  return async (request, response) => {
    const principal = await authorizeRequest(operation, request, dependencies);
    if (operation.body) {
      await readJsonBody(request, response);
    }
    const params = operation.params && parseInput(operation.params, request.params);
    const query = operation.query && parseInput(operation.query, request.query);
    const body = operation.body && parseInput(operation.body, request.body);

    const result = await operation.handle(
      {params, query, body, principal, request, response},
      dependencies,
    );

    if (operation.response) {
      // Parsing removes every property that the schema does not declare.
      response.status(operation.status ?? 200).json(operation.response.parse(result));
    } else if (!operation.fileTypes) {
      response.status(operation.status ?? 204).end();
    }
  };
}

function countPathParameters(operation: Operation): number {
  return operation.path.split('{').length - 1;
}

export function createOperationRouter(operations: Operation[], dependencies: Dependencies): Router {
  const router = Router();
  // `/bookings/calendar` must be registered before `/bookings/{id}`.
  const sortedOperations = operations.toSorted(
    (a, b) => countPathParameters(a) - countPathParameters(b),
  );
  for (const operation of sortedOperations) {
    const expressPath = operation.path.replaceAll(/\{(\w+)\}/g, ':$1');
    router[operation.method](expressPath, createRequestHandler(operation, dependencies));
  }
  return router;
}
