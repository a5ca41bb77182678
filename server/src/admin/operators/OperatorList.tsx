import type { VNode } from 'preact';

import type { NumberedPage } from '../../db/numberedPage.js';
import type { OperatorProfile, OperatorRow } from '../../modules/operators/operator.repository.js';
import { formatNumber } from '../../utils/number.js';
import { Badge } from '../components/Badge.js';
import { EmptyState } from '../components/EmptyState.js';
import type { ListLocation } from '../components/filters.js';
import { PagedList } from '../components/PagedList.js';
import { formatDate, formatIdentifier } from '../format.js';
import { OPERATORS_PATH } from '../paths.js';

export const OPERATOR_SEARCH_PLACEHOLDER = 'Name, mobile or e-mail';

interface OperatorListProps extends ListLocation {
  page: NumberedPage<OperatorRow>;
  renderAction: (operator: OperatorRow) => VNode;
}

export function OperatorSummary({ operator }: { operator: OperatorProfile }): VNode {
  const [initial] = operator.name;
  return (
    <>
      <div class="media">
        <span class="avatar" aria-hidden="true">
          {initial}
        </span>
        <div>
          <strong>{operator.name}</strong>
          {operator.company && <p class="caption">{operator.company}</p>}
        </div>
      </div>
      <div class="caption">
        {operator.identifiers.map((identifier) => (
          <p>{formatIdentifier(identifier)}</p>
        ))}
      </div>
    </>
  );
}

function OverdueSummary({ overdueCount, oldestDueDate }: OperatorRow): VNode {
  if (!oldestDueDate) return <p class="caption">No overdue enquiries</p>;
  return (
    <div>
      <Badge
        tone="danger"
        label={`${formatNumber(overdueCount)} overdue ${overdueCount === 1 ? 'enquiry' : 'enquiries'}`}
      />
      <p class="caption">Due since {formatDate(oldestDueDate)}</p>
    </div>
  );
}

export function OperatorList({ renderAction, ...list }: OperatorListProps): VNode {
  return (
    <PagedList
      {...list}
      renderItem={(operator) => (
        <li class="operator-row">
          <OperatorSummary operator={operator} />
          <OverdueSummary {...operator} />
          {renderAction(operator)}
        </li>
      )}
      emptyState={
        <EmptyState
          icon="people"
          title="No operators yet"
          text="An operator answers the enquiries about their spaces in the app."
          link={{ label: 'Add the first operator', path: `${OPERATORS_PATH}/new` }}
        />
      }
    />
  );
}
