import type { VNode } from 'preact';

import type { CityRow } from '../../modules/cities/city.schemas.js';
import type { Listing } from '../../modules/listings/listing.repository.js';
import { AMENITY_LABELS, SPACE_TYPE_LABELS } from '../../modules/spaces/space.labels.js';
import { Card } from '../components/Card.js';
import { CheckboxGroup, SelectField, TextField } from '../components/fields.js';
import { Form, FormActions, type FormValues } from '../components/Form.js';
import { Layout } from '../components/Layout.js';
import { PageHeading } from '../components/PageHeading.js';
import { getListingPath, LISTINGS_PATH } from '../paths.js';
import { buildCityChoices } from './listingLabels.js';

interface ListingFormProps {
  cities: readonly CityRow[];
  values?: FormValues;
}

function ListingFieldCards({ cities }: Pick<ListingFormProps, 'cities'>): VNode {
  return (
    <>
      <Card title="About the space">
        <TextField name="name" label="Name" />
        <div class="field-grid">
          <SelectField
            name="type"
            label="Type"
            choices={SPACE_TYPE_LABELS}
            hint="Desks and cabins need a listing each."
          />
          <TextField
            name="capacityMax"
            label="Capacity"
            inputMode="numeric"
            hint="The largest team that it can seat."
          />
          <TextField name="hours" label="Opening hours" hint="For example, 8 am – 10 pm, Mon to Sat." />
          <TextField
            name="listingCode"
            label="Listing code"
            isOptional
            hint="Its code in the operator’s spreadsheet."
          />
        </div>
      </Card>
      <Card title="Location">
        <TextField name="addressLine" label="Address" />
        <div class="field-grid">
          <TextField name="locality" label="Area" hint="For example, Indiranagar." />
          <SelectField name="cityId" label="City" choices={buildCityChoices(cities)} />
          <TextField name="lat" label="Latitude" inputMode="decimal" hint="For example, 12.9719." />
          <TextField name="lon" label="Longitude" inputMode="decimal" hint="For example, 77.6412." />
        </div>
      </Card>
      <Card title="Amenities">
        <CheckboxGroup name="amenities" choices={AMENITY_LABELS} />
      </Card>
    </>
  );
}

export function NewListingPage({ cities, values }: ListingFormProps): VNode {
  return (
    <Layout title="New listing" section="Listings" isNarrow>
      <PageHeading
        title="New listing"
        subtitle="You’ll add its operator, photos and prices next."
        parent={{ label: 'Listings', path: LISTINGS_PATH }}
      />
      <Form action={`${LISTINGS_PATH}/new`} values={values}>
        <ListingFieldCards cities={cities} />
        <FormActions submitLabel="Save draft" cancelPath={LISTINGS_PATH} />
      </Form>
    </Layout>
  );
}

export function EditListingPage({ listing, cities, values }: ListingFormProps & { listing: Listing }): VNode {
  const listingPath = getListingPath(listing.id);
  return (
    <Layout title={`Edit ${listing.name}`} section="Listings" isNarrow>
      <PageHeading title="Edit details" parent={{ label: listing.name, path: listingPath }} />
      <Form action={`${listingPath}/edit`} values={values}>
        <ListingFieldCards cities={cities} />
        <FormActions submitLabel="Save details" cancelPath={listingPath} />
      </Form>
    </Layout>
  );
}
