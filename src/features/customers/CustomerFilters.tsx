import { useState, type ReactElement, type ReactNode } from 'react';

import { Dialog } from '../../components/Dialog';
import { Inline } from '../../components/Layout';
import { List } from '../../components/List';
import { Chip } from '../../components/Pills';
import { Row } from '../../components/Row';
import { Empty } from '../../components/States';
import { Text } from '../../components/Text';
import { useLive } from '../../context/useLive';
import { t } from '../../i18n';
import { numberText } from '../../i18n/format';
import { customerAreas, type Area } from '../../services/customers/lists';

export interface Search {
  text: string;
  only?: 'due' | 'late' | 'archived';
  area?: Area;
}

interface AreaDialogProps {
  archived: boolean;
  onPick: (area: Area) => void;
  onClose: () => void;
}

function AreaDialog({ archived, onPick, onClose }: AreaDialogProps): ReactElement {
  return (
    <Dialog title={t('customers.form.area')} onClose={onClose} fixed>
      <List
        state={useLive(customerAreas, { archived })}
        keyOf={(area) => area.name}
        renderRow={(area) => (
          <Row title={area.name} onPress={() => onPick(area)} testID="area-choice">
            <Text tone="quiet">{numberText(area.customers)}</Text>
          </Row>
        )}
        empty={
          <Empty
            icon="map-pin"
            title={t('customers.filter.noAreas')}
            hint={t('customers.filter.noAreasHint')}
          />
        }
      />
    </Dialog>
  );
}

interface CustomerFiltersProps {
  search: Search;
  onSearch: (search: Search) => void;
  /** Buttons that share the chips' lines. */
  children: ReactNode;
}

export function CustomerFilters({ search, onSearch, children }: CustomerFiltersProps): ReactElement {
  const [askingArea, setAskingArea] = useState(false);
  const setArea = (area: Area | undefined): void => {
    setAskingArea(false);
    onSearch({ ...search, area });
  };
  const chip = (only: NonNullable<Search['only']>, label: string): ReactElement => (
    <Chip
      label={label}
      on={search.only === only}
      onPress={() => onSearch({ ...search, only: search.only === only ? undefined : only })}
      testID={`customers-${only}`}
    />
  );
  return (
    <Inline wrap>
      {chip('due', t('customers.filter.due'))}
      {chip('late', t('customers.filter.late'))}
      <Chip
        label={search.area?.name ?? t('customers.form.area')}
        icon={search.area ? 'x' : 'chevron-down'}
        on={search.area !== undefined}
        onPress={() => (search.area ? setArea(undefined) : setAskingArea(true))}
        testID="customers-area"
      />
      {chip('archived', t('customers.archived'))}
      {children}
      {askingArea && (
        <AreaDialog
          archived={search.only === 'archived'}
          onPick={setArea}
          onClose={() => setAskingArea(false)}
        />
      )}
    </Inline>
  );
}
