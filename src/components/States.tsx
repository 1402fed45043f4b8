import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useColors } from '../design/theme';
import { size, space, type Tone } from '../design/tokens';
import { errorText, refusalText, t } from '../i18n';
import { Button } from './Button';
import { IconSquare, type IconName } from './Icon';
import { Stack } from './Layout';
import { Words } from './Text';

interface EmptyProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint?: string;
  tone?: Tone;
  /** The button that does it. */
  children?: ReactNode;
}

export function Empty({ icon, title, hint, tone, children }: EmptyProps): ReactElement {
  return (
    <Stack style={styles.middle}>
      <IconSquare name={icon} tone={tone} size={56} />
      <Words look="heading" center>
        {title}
      </Words>
      {hint ? (
        <Words tone="quiet" center>
          {hint}
        </Words>
      ) : null}
      {children}
    </Stack>
  );
}

export function NotFound(): ReactElement {
  return <Empty icon="search" title={refusalText('notFound')} />;
}

/** A read that is under way, has failed or has its answer. */
export interface Pending<Data> {
  data: Data | undefined;
  error: unknown;
  retry: () => void;
}

export function Busy(): ReactElement {
  return (
    <ActivityIndicator aria-label={t('common.loading')} color={useColors().primary} style={styles.middle} />
  );
}

interface LoadedProps<Data> {
  state: Pending<Data>;
  children: (data: Data) => ReactNode;
}

/** Loading and failure, written once. */
export function Loaded<Data>({ state, children }: LoadedProps<Data>): ReactNode {
  if (state.error) {
    return (
      <Empty icon="alert-circle" tone="danger" title={errorText(state.error, t('common.notRead'))}>
        <Button label={t('common.retry')} onPress={state.retry} />
      </Empty>
    );
  }
  return state.data === undefined ? <Busy /> : children(state.data);
}

const styles = StyleSheet.create({
  middle: {
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: size.form,
    width: '100%',
    padding: space.xl,
  },
});
