import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { containerIcon, Icon } from '../../../components/Icon';
import { Grid, Inline, Stack } from '../../../components/Layout';
import { Peso } from '../../../components/Peso';
import { withStablePress } from '../../../components/stablePress';
import { Tap } from '../../../components/Tap';
import { Text } from '../../../components/Text';
import { themed } from '../../../design/theme';
import { radius, space } from '../../../design/tokens';
import { useWindowSize } from '../../../design/windowSize';
import { priceFor } from '../../../domain/orders/lines';
import type { Product } from '../../../domain/records';
import { withItems } from '../../../forms/orders/ticketDraft';
import { setQuantity, stepQuantity } from '../../../forms/orders/typedItems';
import { t } from '../../../i18n';
import type { TicketProps } from './ticketProps';

const SHORTCUTS = ['1', '2', '3', '4', '5'];

interface ProductTileProps {
  product: Product;
  centavos: number;
  /** As typed, if the product is on the ticket. */
  qty: string | undefined;
  onPress: () => void;
}

const ProductTile = withStablePress(function ProductTile({
  product,
  centavos,
  qty,
  onPress,
}: ProductTileProps): ReactElement {
  const styles = useStyles();
  const { wide, rail } = useWindowSize();
  return (
    <Tap
      label={null}
      onPress={onPress}
      testID="product-tile"
      style={[styles.tile, wide && styles.tall, qty !== undefined && styles.onTicket]}
    >
      <Icon name={containerIcon(product.containerType)} tone="primary" size={wide ? 48 : 30} />
      <Stack gap="none" fill={!wide}>
        <Text look={rail ? 'heading' : 'strong'}>{product.name}</Text>
        <Peso centavos={centavos} flagged={product.flagged} look="body" tone="quiet" />
      </Stack>
      {qty ? (
        <View style={[styles.count, wide && styles.countInside]}>
          <Text look={wide ? 'heading' : 'label'} tone="onSolid" center>
            {qty}
          </Text>
        </View>
      ) : null}
    </Tap>
  );
});

/** The quantity shortcuts, and a tile for each product. A tap on a tile adds one. */
export function ProductTiles({ products, draft, customer, onChange }: TicketProps): ReactElement {
  const { rail } = useWindowSize();
  const active = draft.items.find((item) => item.productId === draft.activeProductId);
  return (
    <Stack>
      <Grid columns={rail ? 3 : 2}>
        {products.map((product) => (
          <ProductTile
            key={product.id}
            product={product}
            centavos={priceFor(product, customer)}
            qty={draft.items.find((item) => item.productId === product.id)?.qty}
            onPress={() =>
              onChange((open) => withItems(open, stepQuantity(open.items, product.id, 1), product.id))
            }
          />
        ))}
      </Grid>
      <Inline>
        {SHORTCUTS.map((qty) => (
          <Button
            key={qty}
            label={qty}
            spoken={t('orders.quickOrder.shortcut', { qty })}
            kind={active?.qty === qty ? 'solid' : 'tinted'}
            large
            fill
            disabled={!active}
            onPress={() =>
              active &&
              onChange((open) => ({ ...open, items: setQuantity(open.items, active.productId, qty) }))
            }
            testID={`quantity-${qty}`}
          />
        ))}
      </Inline>
    </Stack>
  );
}

const useStyles = themed((colors) => ({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 72,
    padding: space.sm,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  tall: {
    flexDirection: 'column',
    alignItems: 'stretch',
    justifyContent: 'space-between',
    minHeight: 148,
    padding: space.lg,
  },
  onTicket: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  count: {
    position: 'absolute',
    top: -10,
    right: -4,
    minWidth: 26,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  countInside: { top: space.md, right: space.md, minWidth: 40, padding: space.sm },
}));
