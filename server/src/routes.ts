import type { Route } from './http/route.js';
import { assistantRoutes } from './modules/assistant/assistant.routes.js';
import { authRoutes } from './modules/auth/auth.routes.js';
import { cityRoutes } from './modules/cities/city.routes.js';
import { enquiryRoutes } from './modules/enquiries/enquiry.routes.js';
import { healthRoutes } from './modules/health/health.routes.js';
import { passkeyRoutes } from './modules/passkeys/passkey.routes.js';
import { pushRoutes } from './modules/pushes/push.routes.js';
import { recentRoutes } from './modules/recent/recent.routes.js';
import { reviewRoutes } from './modules/reviews/review.routes.js';
import { savedRoutes } from './modules/saved/saved.routes.js';
import { searchRoutes } from './modules/search/search.routes.js';
import { spaceRoutes } from './modules/spaces/space.routes.js';
import { userRoutes } from './modules/users/user.routes.js';

export const apiRoutes: Route[] = [
  ...assistantRoutes,
  ...authRoutes,
  ...cityRoutes,
  ...enquiryRoutes,
  ...healthRoutes,
  ...passkeyRoutes,
  ...pushRoutes,
  ...recentRoutes,
  ...reviewRoutes,
  ...savedRoutes,
  ...searchRoutes,
  ...spaceRoutes,
  ...userRoutes,
];
