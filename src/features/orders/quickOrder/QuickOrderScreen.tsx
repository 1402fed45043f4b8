import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '../../../components/Card';
import { Frame } from '../../../components/Frame';
import { Stack } from '../../../components/Layout';
import { Page, Scroll } from '../../../components/Page';
import { space } from '../../../design/tokens';
import { useWindowSize } from '../../../design/windowSize';
import { t } from '../../../i18n';
import { StaffCloseDayButton } from '../../money';
import { ProductTiles } from './ProductTiles';
import { RecentCustomers } from './RecentCustomers';
import { TicketCustomer } from './TicketCustomer';
import { TicketDelivery } from './TicketDelivery';
import { TicketFoot } from './TicketFoot';
import { TicketLines } from './TicketLines';
import { TicketOptions } from './TicketOptions';
import { TicketMethod, TicketPayment, TicketType } from './TicketPayment';
import type { TicketProps } from './ticketProps';

/** Products on the left and the ticket on the right. Save stays in one place whatever the ticket holds. */
export function QuickOrderScreen(props: TicketProps): ReactElement {
  const { wide, gutter } = useWindowSize();
  const title = t('common.screens.quickOrder');
  if (!wide) {
    return (
      <Page
        backToTopOn={props.lastSale?.order.id}
        title={title}
        narrow
        footer={
          <>
            {props.view.lines.length > 0 && <TicketMethod {...props} />}
            <TicketFoot {...props} />
          </>
        }
      >
        <TicketCustomer {...props} />
        <ProductTiles {...props} />
        <Card>
          <TicketLines {...props} />
          <TicketType {...props} />
          {props.view.lines.length === 0 && <TicketMethod {...props} />}
          <TicketPayment {...props} />
          <TicketDelivery {...props} />
          <TicketOptions {...props} />
        </Card>
        <StaffCloseDayButton />
      </Page>
    );
  }
  return (
    <Frame title={title}>
      <View style={styles.columns}>
        <Stack fill>
          <Scroll>
            <Stack gap="lg" style={{ padding: gutter }}>
              <ProductTiles {...props} />
              <RecentCustomers onPick={props.onCustomer} />
              <StaffCloseDayButton />
            </Stack>
          </Scroll>
        </Stack>
        <Card flush style={[styles.ticket, { margin: gutter, marginLeft: 0 }]}>
          <Scroll>
            <Stack style={styles.padded}>
              <TicketCustomer {...props} />
              <TicketLines {...props} />
              <TicketType {...props} />
              <TicketMethod {...props} />
              <TicketPayment {...props} />
              <TicketDelivery {...props} />
              <TicketOptions {...props} />
            </Stack>
          </Scroll>
          <Divider />
          <Stack gap="sm" style={styles.padded}>
            <TicketFoot {...props} />
          </Stack>
        </Card>
      </View>
    </Frame>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  ticket: { width: '48%', maxWidth: 460 },
  padded: { padding: space.lg },
});
