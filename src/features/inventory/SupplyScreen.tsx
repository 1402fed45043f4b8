import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { Inline, Stack } from '../../components/Layout';
import { List } from '../../components/List';
import { Notice } from '../../components/Notice';
import { Page, SplitPage } from '../../components/Page';
import { Fact } from '../../components/Row';
import { Empty } from '../../components/States';
import { Text } from '../../components/Text';
import type { Paged } from '../../context/useLive';
import { space } from '../../design/tokens';
import { useWindowSize } from '../../design/windowSize';
import type { Product } from '../../domain/records';
import { t } from '../../i18n';
import { joined } from '../../i18n/format';
import type { LoggedMove, SupplyCard } from '../../services/inventory/supplies';
import { MoveRow } from './MoveRow';
import { forecastText, quantityText } from './SupplyRow';

interface SupplyScreenProps {
  supply: SupplyCard;
  products: readonly Product[];
  log: Paged<LoggedMove>;
  onEdit: () => void;
  onAdjust: () => void;
  onPurchase: () => void;
  onOpen: (move: LoggedMove) => void;
}

function Summary({ supply, products, onEdit, onAdjust, onPurchase }: SupplyScreenProps): ReactElement {
  const { warning } = supply.outlook;
  return (
    <>
      <Inline spread top>
        <Stack gap="none" fill>
          <Text look="label" tone="quiet">
            {t('inventory.onHand')}
          </Text>
          <Text look="figure" tone={warning ? 'accent' : 'primary'} testID="supply-on-hand">
            {quantityText(supply.onHand, supply)}
          </Text>
        </Stack>
        <Button label={t('common.edit')} icon="edit-2" kind="plain" onPress={onEdit} />
      </Inline>
      <Notice
        tone={warning ? 'accent' : 'quiet'}
        text={joined(warning && t('inventory.forecast.warning'), forecastText(supply))}
      />
      <Inline wrap>
        <Button label={t('inventory.purchase.add')} kind="solid" fill onPress={onPurchase} />
        <Button label={t('inventory.adjust.add')} fill onPress={onAdjust} />
      </Inline>
      <Fact label={t('inventory.reorderLevel')}>{quantityText(supply.reorderLevel, supply)}</Fact>
      <Divider />
      <Text look="strong">{t('inventory.recipe')}</Text>
      {supply.perUnitOfProduct.map(({ productId, qty }) => (
        <Fact key={productId} label={products.find(({ id }) => id === productId)?.name ?? ''}>
          {quantityText(qty, supply)}
        </Fact>
      ))}
      {supply.perUnitOfProduct.length === 0 && <Text tone="quiet">{t('inventory.noRecipe')}</Text>}
    </>
  );
}

export function SupplyScreen(props: SupplyScreenProps): ReactElement {
  const { supply, log, onOpen } = props;
  const { wide } = useWindowSize();
  const header = (
    <Stack style={{ padding: space.lg, paddingBottom: space.sm }}>
      {!wide && <Summary {...props} />}
      {!wide && <Divider />}
      <Text look="heading" role="heading" aria-level={2}>
        {t('inventory.log.title')}
      </Text>
    </Stack>
  );
  const list = (
    <List
      state={log}
      header={header}
      keyOf={(move) => move.id}
      renderRow={(move) => <MoveRow move={move} supply={supply} onPress={() => onOpen(move)} />}
      empty={
        <Empty icon="shopping-bag" title={t('inventory.log.empty')} hint={t('inventory.log.emptyHint')} />
      }
    />
  );
  if (!wide) {
    return (
      <Page title={supply.name} fixed>
        {list}
      </Page>
    );
  }
  const summary = (
    <Card>
      <Summary {...props} />
    </Card>
  );
  return <SplitPage title={supply.name} list={list} detail={summary} />;
}
