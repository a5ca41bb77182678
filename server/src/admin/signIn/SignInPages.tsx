import type { ComponentChildren, VNode } from 'preact';

import { Logo } from '../../Logo.js';
import { CODE_LIFETIME_MINUTES } from '../../modules/auth/code.messages.js';
import { PageBanners } from '../components/Banner.js';
import { Document } from '../components/Document.js';
import { TextField } from '../components/fields.js';
import { Form, type FormValues } from '../components/Form.js';
import { SIGN_IN_PATH } from '../paths.js';

function SignInLayout({ title, children }: { title: string; children: ComponentChildren }): VNode {
  return (
    <Document title={title}>
      <main class="sign-in">
        <p class="brand">
          <Logo size={48} />
          Deskari
        </p>
        <div class="card stack">
          <h1>{title}</h1>
          <PageBanners />
          {children}
        </div>
      </main>
    </Document>
  );
}

export function EmailPage({ values }: { values?: FormValues }): VNode {
  return (
    <SignInLayout title="Sign in to the back office">
      <p class="muted">Manage listings, operators and reviews. We’ll send you a code.</p>
      <Form action={SIGN_IN_PATH} values={values}>
        <TextField name="email" label="E-mail" inputMode="email" autocomplete="email" autofocus />
        <button class="button primary">Send code</button>
      </Form>
    </SignInLayout>
  );
}

export function CodePage({ email, values }: { email: string; values?: FormValues }): VNode {
  return (
    <SignInLayout title="Enter your code">
      <p class="muted">
        If <strong>{email}</strong> belongs to an admin, we’ve sent it a 6-digit code that works for{' '}
        {CODE_LIFETIME_MINUTES} minutes.
      </p>
      <Form action={`${SIGN_IN_PATH}/code`} values={values}>
        <input type="hidden" name="email" value={email} />
        <TextField name="code" label="Code" inputMode="numeric" autocomplete="one-time-code" autofocus />
        <button class="button primary">Sign in</button>
        <div class="sign-in-links">
          <button class="button quiet" formaction={SIGN_IN_PATH}>
            Send a new code
          </button>
          <a class="button quiet" href={SIGN_IN_PATH}>
            Change e-mail
          </a>
        </div>
      </Form>
    </SignInLayout>
  );
}

/** Holds the `values` of a form that arrived without a session. Having no action, it posts to the same URL. */
export function SessionExpiredPage({ values = {} }: { values?: FormValues }): VNode {
  return (
    <SignInLayout title="Sign in again to finish">
      <p class="muted">
        You were signed out, so your change isn’t saved yet. Keep this page open: it holds what you typed.
        Sign in, then come back and send it again.
      </p>
      <a class="button primary" href={SIGN_IN_PATH} target="_blank">
        Sign in on a new tab
      </a>
      <form class="stack" method="post">
        {Object.entries(values).map(([name, value]) =>
          [value].flat().map((item) => <input type="hidden" name={name} value={String(item)} />),
        )}
        <button class="button">Send again</button>
      </form>
    </SignInLayout>
  );
}
