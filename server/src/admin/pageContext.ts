import { createContext } from 'preact';

import type { Admin } from '../modules/admins/admin.repository.js';
import type { FormFailure } from './formFailure.js';

export interface PageState {
  admin?: Admin;
  notice?: string;
  failure?: FormFailure;
}

export const PageContext = createContext<PageState>({});
