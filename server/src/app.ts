import cors from 'cors';
import express, {type Express, type NextFunction, type Request, type Response} from 'express';
import helmet from 'helmet';
import type {Dependencies} from './dependencies.ts';
import {features} from './features/index.ts';
import {commonErrors} from './http/commonErrors.ts';
import {createOperationRouter} from './http/createOperationRouter.ts';
import {createProblemHandler} from './http/problemHandler.ts';
import {createRequestLogger} from './http/requestLogger.ts';
import {assertSecureTransport, type TransportPolicy} from './http/transportPolicy.ts';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

export function createApp(dependencies: Dependencies, transportPolicy: TransportPolicy): Express {
  const app = express();
  app.set('trust proxy', transportPolicy.isTrustedProxy);
  app.set('etag', false);

  app.use(createRequestLogger(dependencies.logger));
  app.use(helmet({crossOriginResourcePolicy: {policy: 'cross-origin'}}));
  // Any origin may call the API: access depends on a bearer token and never on a cookie.
  app.use(
    cors({
      maxAge: PREFLIGHT_MAX_AGE_SECONDS,
      exposedHeaders: ['Content-Disposition', 'Retry-After'],
    }),
  );
  app.use((request: Request, response: Response, next: NextFunction) => {
    assertSecureTransport(request, transportPolicy);
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(
    createOperationRouter(
      features.flatMap(feature => feature.operations),
      dependencies,
    ),
  );
  app.use((request: Request) => {
    throw commonErrors.create(
      'not_found',
      `No operation matches ${request.method} ${request.path}`,
    );
  });
  app.use(createProblemHandler(dependencies.logger));
  return app;
}
