import { Router } from 'express';
import { z } from 'zod';

import type { Dependencies } from '../../dependencies.js';
import { emailSchema } from '../../http/common.schemas.js';
import { parseInput } from '../../http/validation.js';
import { sendAdminCode, signInAdmin, signOutAdmin } from '../../modules/admins/admin.service.js';
import { codeSchema } from '../../modules/auth/auth.schemas.js';
import { readCookie, SESSION_COOKIE } from '../cookies.js';
import { buildUrl, LISTINGS_PATH, SIGN_IN_PATH } from '../paths.js';
import { handleForm, redirectWithNotice, sendPage } from '../responses.js';
import { CodePage, EmailPage } from './SignInPages.js';

const emailFormSchema = z.object({ email: emailSchema });
const codeFormSchema = z.object({ code: codeSchema });

export function createSignInRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/sign-in', (_request, response) => sendPage(response, <EmailPage />));

  router.post('/sign-in', (request, response) =>
    handleForm(response, <EmailPage values={request.body} />, async () => {
      const { email } = parseInput(emailFormSchema, request.body, 'body');
      await sendAdminCode(dependencies, email, request.ip);
      redirectWithNotice(response, buildUrl(`${SIGN_IN_PATH}/code`, { email }), 'codeSent');
    }),
  );

  router.get('/sign-in/code', (request, response) => {
    const { data: query } = emailFormSchema.safeParse(request.query);
    if (query) sendPage(response, <CodePage email={query.email} />);
    else response.redirect(SIGN_IN_PATH);
  });

  router.post('/sign-in/code', async (request, response) => {
    const { email } = parseInput(emailFormSchema, request.body, 'body');
    await handleForm(response, <CodePage email={email} values={request.body} />, async () => {
      const { code } = parseInput(codeFormSchema, request.body, 'body');
      const token = await signInAdmin(dependencies, email, code);
      response.cookie(SESSION_COOKIE, token, response.locals.cookieOptions).redirect(303, LISTINGS_PATH);
    });
  });

  router.post('/sign-out', async (request, response) => {
    await signOutAdmin(dependencies, readCookie(request, SESSION_COOKIE));
    response.clearCookie(SESSION_COOKIE, response.locals.cookieOptions);
    redirectWithNotice(response, SIGN_IN_PATH, 'signedOut');
  });

  return router;
}
