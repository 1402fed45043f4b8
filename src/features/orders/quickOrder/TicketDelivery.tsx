import type { ReactElement } from 'react';

import { Toggle } from '../../../components/fields/Toggle';
import type { TicketDraft } from '../../../forms/orders/ticketDraft';
import { t } from '../../../i18n';
import { ContainerCounts } from '../../containers';
import { TermsFields } from '../TermsFields';
import type { TicketProps } from './ticketProps';

/** What only a delivery has: its day and note or, if it is already made, its empties. */
export function TicketDelivery({ draft, view, today, onChange }: TicketProps): ReactElement | null {
  if (draft.type !== 'delivery') return null;
  const change = (fields: Partial<TicketDraft>): void => onChange((open) => ({ ...open, ...fields }));
  return (
    <>
      {!draft.delivered && <TermsFields terms={draft} today={today} onChange={change} />}
      <Toggle
        label={t('runs.terms.delivered')}
        hint={t('runs.terms.deliveredHint')}
        value={draft.delivered !== undefined}
        onChange={(on) => change({ delivered: on ? {} : undefined })}
        testID="order-delivered"
      />
      {view.returned && (
        <ContainerCounts
          label={t('runs.drive.door.returned')}
          value={view.returned}
          onChange={(returned) => change({ delivered: { returned } })}
          testID="order-returned"
        />
      )}
    </>
  );
}
