import { createApiApp } from './app';
import { createProductionContext } from './productionContext';
import { startServer, stopOnTerminationSignal } from './startServer';

const context = createProductionContext(process.env);
stopOnTerminationSignal(await startServer(await createApiApp(context), context));
