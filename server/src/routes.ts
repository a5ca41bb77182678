import type { Route } from './http/route.js';
import { authRoutes } from './modules/auth/auth.routes.js';
import { healthRoutes } from './modules/health/health.routes.js';
import { userRoutes } from './modules/users/user.routes.js';

export const apiRoutes: Route[] = [...healthRoutes, ...authRoutes, ...userRoutes];
