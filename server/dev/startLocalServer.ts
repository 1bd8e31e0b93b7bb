import cors from 'cors';
import express from 'express';
import type { Logger } from 'pino';
import { parseConfig } from '../src/config.js';
import { startServer, type RunningServer } from '../src/startServer.js';

export const LOOPBACK_HOST = '127.0.0.1';
export const LOCAL_MAIL_SETTINGS = {
  FEEDBACK_FROM: 'feedback@quietline.test',
  FEEDBACK_TO: 'owner@quietline.test',
};

const PREVIEW_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** Starts the server on loopback by default, and lets the preview call it. The phone app needs no CORS. */
export function startLocalServer(environment: NodeJS.ProcessEnv, logger: Logger): Promise<RunningServer> {
  return startServer(parseConfig({ ...environment, ...LOCAL_MAIL_SETTINGS }), logger, {
    host: environment.DEV_SERVER_HOST || LOOPBACK_HOST,
    wrapApp: app => express().use(cors({ origin: PREVIEW_ORIGIN }), app),
  });
}
