import { createContext, type ReactNode } from 'react';

/** The app-wide banner that each Screen renders beneath the status bar. */
export const ScreenBannerContext = createContext<ReactNode>(null);
