import type { ReactElement } from 'react';

import { List } from '../../../components/List';
import { Page } from '../../../components/Page';
import { Peso } from '../../../components/Peso';
import { Row } from '../../../components/Row';
import { Empty } from '../../../components/States';
import { useGo } from '../../../context/navigation';
import { usePaged } from '../../../context/useLive';
import { overOrShort } from '../../../domain/money/drawer/lines';
import { t } from '../../../i18n';
import { closeResultText } from '../../../i18n/drawerText';
import { fullDayText, joined } from '../../../i18n/format';
import { listCloses } from '../../../services/money/drawer/closing';
import { useNameOf } from '../figures/SumRows';

export function ClosesContainer(): ReactElement {
  const [go, nameOf] = [useGo(), useNameOf()];
  return (
    <Page title={t('money.drawer.past')} narrow fixed>
      <List
        state={usePaged(listCloses, { after: undefined })}
        keyOf={({ id }) => id}
        empty={
          <Empty icon="inbox" title={t('money.drawer.noCloses')} hint={t('money.drawer.noClosesHint')} />
        }
        renderRow={(close) => {
          const explained = overOrShort(close) === close.enteredLaterCentavos;
          return (
            <Row
              icon={explained ? 'check' : 'alert-triangle'}
              tone={explained ? 'success' : 'accent'}
              title={fullDayText(close.day)}
              detail={joined(closeResultText(close), nameOf(close.by))}
              onPress={() => go.to('Close', { id: close.id })}
              testID="close-row"
            >
              <Peso centavos={close.countedCentavos} />
            </Row>
          );
        }}
      />
    </Page>
  );
}
