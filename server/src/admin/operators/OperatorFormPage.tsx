import type { VNode } from 'preact';

import type { User } from '../../modules/users/user.schemas.js';
import { Banner } from '../components/Banner.js';
import { Card } from '../components/Card.js';
import { TextField } from '../components/fields.js';
import { Form, FormActions, type FormValues } from '../components/Form.js';
import { Layout } from '../components/Layout.js';
import { PageHeading } from '../components/PageHeading.js';
import { formatIdentifier } from '../format.js';
import { OPERATORS_PATH } from '../paths.js';

interface OperatorFormPageProps {
  values?: FormValues;
  matchingSeeker?: User;
}

function PromotionPrompt({ seeker }: { seeker: User }): VNode {
  const identifiers = seeker.identities.map(({ identifier }) => formatIdentifier(identifier));
  return (
    <Banner tone="warning">
      <input type="hidden" name="confirmedUserId" value={seeker.id} />
      <strong>
        {seeker.name || 'A seeker'} already signs in with {identifiers.join(' and ')}.
      </strong>
      <p>
        If this is the same person, make their account an operator. Both the mobile number and the e-mail
        address below will sign in to it.
      </p>
    </Banner>
  );
}

export function OperatorFormPage({ values, matchingSeeker }: OperatorFormPageProps): VNode {
  return (
    <Layout title="New operator" section="Operators" isNarrow>
      <PageHeading title="New operator" parent={{ label: 'Operators', path: OPERATORS_PATH }} />
      <Form action={`${OPERATORS_PATH}/new`} values={values}>
        {matchingSeeker && <PromotionPrompt seeker={matchingSeeker} />}
        <Card title="Profile">
          <div class="field-grid">
            <TextField name="name" label="Name" />
            <TextField name="company" label="Company" isOptional />
          </div>
        </Card>
        <Card title="Sign-in and alerts">
          <p class="muted">
            The operator signs in to the app with either one, and hears of new enquiries on both.
          </p>
          <div class="field-grid">
            <TextField name="phone" label="Phone" inputMode="tel" />
            <TextField name="email" label="E-mail" inputMode="email" />
          </div>
        </Card>
        <FormActions
          submitLabel={matchingSeeker ? 'Make operator' : 'Add operator'}
          cancelPath={OPERATORS_PATH}
        />
      </Form>
    </Layout>
  );
}
