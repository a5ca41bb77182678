import type { VNode } from 'preact';
import { useId } from 'preact/hooks';

import type { ListingFilter } from '../../modules/listings/listingSearch.repository.js';
import { formatCount } from '../../utils/number.js';
import { ConfirmationPopover } from '../components/ConfirmationPopover.js';
import { buildUrl, LISTINGS_PATH } from '../paths.js';

interface DraftApprovalCardProps {
  filter: ListingFilter;
  readyDraftCount: number;
}

export function DraftApprovalCard({ filter, readyDraftCount }: DraftApprovalCardProps): VNode {
  const popoverId = useId();
  const countText = formatCount(readyDraftCount, 'draft');
  return (
    <div class="card publish-card">
      <div>
        <h2>{countText} ready to go live</h2>
        <p class="muted">Any that lack an operator, a photo or a plan option stay drafts.</p>
      </div>
      <button class="button" type="button" popovertarget={popoverId}>
        Approve {countText}
      </button>
      <ConfirmationPopover
        id={popoverId}
        title={`Approve ${countText}`}
        consequence="Every ready draft in this list, on all its pages, appears in the app at once."
        action={buildUrl(`${LISTINGS_PATH}/approve`, filter)}
        cancelLabel="Not yet"
      >
        <input type="hidden" name="confirmedCount" value={readyDraftCount} />
        <button class="button primary">Approve</button>
      </ConfirmationPopover>
    </div>
  );
}
