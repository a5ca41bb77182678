import type { VNode } from 'preact';

import type { Listing } from '../../modules/listings/listing.repository.js';
import { Card } from '../components/Card.js';
import { DestructiveAction } from '../components/DestructiveAction.js';
import { Field } from '../components/fields.js';
import { getListingPath } from '../paths.js';
import { MAX_PHOTO_MEGABYTES } from './photoUpload.js';
import { Thumbnail } from './Thumbnail.js';

interface PhotoItemProps {
  photosPath: string;
  photoUrl: string;
  index: number;
}

function PhotoItem({ photosPath, photoUrl, index }: PhotoItemProps): VNode {
  const photoName = `photo ${index + 1}`;
  const photoInput = <input type="hidden" name="photoUrl" value={photoUrl} />;
  return (
    <li>
      <a href={photoUrl}>
        <Thumbnail photoUrl={photoUrl} alt={`Open ${photoName}`} />
      </a>
      <div class="photo-actions">
        {index === 0 ? (
          <span class="chip cover-chip">Cover</span>
        ) : (
          <form method="post" action={`${photosPath}/cover`}>
            {photoInput}
            <button class="button quiet" aria-label={`Make cover: ${photoName}`}>
              Make cover
            </button>
          </form>
        )}
        <DestructiveAction
          label="Remove"
          targetName={photoName}
          consequence="To bring it back, you will need to add it again."
          action={`${photosPath}/remove`}
        >
          {photoInput}
        </DestructiveAction>
      </div>
    </li>
  );
}

export function PhotosCard({ listing }: { listing: Listing }): VNode {
  const photosPath = `${getListingPath(listing.id)}/photos`;
  return (
    <Card title="Gallery">
      {listing.photos.length > 0 ? (
        <ul class="photo-grid">
          {listing.photos.map((photoUrl, index) => (
            <PhotoItem photosPath={photosPath} photoUrl={photoUrl} index={index} />
          ))}
        </ul>
      ) : (
        <p class="muted">No photos yet. The first one becomes the cover in search results.</p>
      )}
      <form class="upload-form" method="post" action={photosPath} enctype="multipart/form-data" noValidate>
        <Field
          name="photos"
          label="Photos"
          hint={`JPEG, PNG or WebP, up to ${MAX_PHOTO_MEGABYTES} MB each.`}
          renderControl={(attributes) => (
            <input {...attributes} type="file" accept="image/jpeg,image/png,image/webp" multiple />
          )}
        />
        <button class="button">Upload</button>
      </form>
    </Card>
  );
}
