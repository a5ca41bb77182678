import type { VNode } from 'preact';

import type { Listing } from '../../modules/listings/listing.repository.js';
import { PLAN_LABELS } from '../../modules/listings/listing.schemas.js';
import { SelectField, TextField } from '../components/fields.js';
import { Form, FormActions, type FormValues } from '../components/Form.js';
import { Layout } from '../components/Layout.js';
import { PageHeading } from '../components/PageHeading.js';
import { getListingPath } from '../paths.js';

const GST_CHOICES = { false: 'Added to the price', true: 'Included in the price' };

interface OptionFormPageProps {
  listing: Listing;
  /** Undefined for a new option. */
  optionId?: string;
  values?: FormValues;
}

export function OptionFormPage({ listing, optionId, values }: OptionFormPageProps): VNode {
  const title = optionId ? 'Edit plan option' : 'New plan option';
  const listingPath = getListingPath(listing.id);
  return (
    <Layout title={title} section="Listings" isNarrow>
      <PageHeading
        title={title}
        subtitle={optionId && 'Enquiries already sent keep the price that they were sent at.'}
        parent={{ label: listing.name, path: listingPath }}
      />
      <Form action={`${listingPath}/options/${optionId ?? 'new'}`} values={values}>
        <div class="card stack">
          <TextField name="label" label="Label" hint="For example, Dedicated desk or 6-seat cabin." />
          <div class="field-grid">
            <SelectField name="plan" label="Plan" choices={PLAN_LABELS} />
            <TextField
              name="seats"
              label="Seats"
              inputMode="numeric"
              hint="1 is priced per seat; more is a whole office."
            />
            <TextField
              name="priceInr"
              label="Price"
              inputMode="numeric"
              hint="In rupees, for one day or one month."
            />
            <SelectField name="gstIncluded" label="GST" choices={GST_CHOICES} />
          </div>
        </div>
        <FormActions submitLabel="Save option" cancelPath={listingPath} />
      </Form>
    </Layout>
  );
}
