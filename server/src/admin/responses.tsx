import type { CookieOptions, Response } from 'express';
import type { VNode } from 'preact';

import type { Admin } from '../modules/admins/admin.repository.js';
import { renderHtmlDocument } from '../utils/html.js';
import { NOTICE_COOKIE, readCookie } from './cookies.js';
import { describeFormFailure } from './formFailure.js';
import { findNoticeText, type NoticeName } from './notices.js';
import { PageContext, type PageState } from './pageContext.js';

declare module 'express-serve-static-core' {
  interface Locals {
    cookieOptions: CookieOptions;
    admin?: Admin;
  }
}

export function sendPage(response: Response, page: VNode, failure?: PageState['failure']): void {
  const { admin, cookieOptions } = response.locals;
  const notice = findNoticeText(readCookie(response.req, NOTICE_COOKIE));
  if (notice) response.clearCookie(NOTICE_COOKIE, cookieOptions);
  response.send(
    renderHtmlDocument(
      <PageContext.Provider value={{ admin, notice, failure }}>{page}</PageContext.Provider>,
    ),
  );
}

export function redirectWithNotice(response: Response, url: string, noticeName: NoticeName): void {
  response.cookie(NOTICE_COOKIE, noticeName, response.locals.cookieOptions).redirect(303, url);
}

/** Runs `submit`, which responds on success. After a failure that the admin can correct, sends `formPage`. */
export async function handleForm(
  response: Response,
  formPage: VNode,
  submit: () => Promise<void>,
): Promise<void> {
  try {
    await submit();
  } catch (error) {
    const failure = describeFormFailure(error);
    if (!failure) throw error;
    if (failure.retryAfterSeconds) response.set('Retry-After', String(failure.retryAfterSeconds));
    sendPage(response.status(failure.status), formPage, failure);
  }
}
