import { systemClock } from './clock.js';
import { readConfig } from './config.js';
import { createGateways } from './gateways/gateways.js';
import { createLogger } from './logger.js';
import { runEntryPoint, stopOnShutdownSignal } from './process.js';
import { startServer } from './server.js';

runEntryPoint(async () => {
  const config = readConfig(process.env);
  const logger = createLogger(config.logLevel);
  const server = await startServer({
    config: config.server,
    clock: systemClock,
    logger,
    gateways: createGateways(config),
  });
  stopOnShutdownSignal(server.stop);
  logger.info({ port: server.port }, 'server is listening');
});
