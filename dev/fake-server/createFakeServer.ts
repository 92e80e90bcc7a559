import type { UserView } from '@/api/schema';

import { FakeServer } from './FakeServer';
import { registerAdminRoutes } from './routes/admin';
import { registerAuthRoutes } from './routes/auth';
import { registerConsoleRoutes } from './routes/console';
import { registerDiscoveryRoutes } from './routes/discovery';
import { registerGiftsRoutes } from './routes/gifts';
import { registerOrdersRoutes } from './routes/orders';
import { registerSupportRoutes } from './routes/support';
import { registerWalletRoutes } from './routes/wallet';

/** A fake server on which `user` is the one who signs in. */
export function createFakeServer(user: UserView): FakeServer {
  const server = new FakeServer();
  registerAuthRoutes(server, user);
  registerDiscoveryRoutes(server);
  registerOrdersRoutes(server);
  registerWalletRoutes(server);
  registerGiftsRoutes(server);
  registerConsoleRoutes(server);
  registerAdminRoutes(server);
  registerSupportRoutes(server, user);
  return server;
}
