import { Component, type ReactNode } from 'react';

import { t } from '../i18n';
import { Button } from './Button';
import { Page } from './Page';
import { Empty } from './States';

interface Props {
  onFault: (during: string, error: unknown) => void;
  children: ReactNode;
}

/** A fault while drawing never touches the ledger, so drawing again is all that it offers. */
export class ErrorBoundary extends Component<Props, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onFault('drawing a screen', error);
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <Page title={t('common.appName')}>
        <Empty icon="alert-triangle" tone="danger" title={t('common.crashed')} hint={t('common.crashedHint')}>
          <Button label={t('common.retry')} kind="solid" onPress={() => this.setState({ failed: false })} />
        </Empty>
      </Page>
    );
  }
}
