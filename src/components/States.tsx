import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useColors } from '../design/theme';
import { size, space, type Tone } from '../design/tokens';
import { errorText, refusalText, t } from '../i18n';
import { Button } from './Button';
import { IconSquare, type IconName } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';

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
      <Text look="heading" center>
        {title}
      </Text>
      {hint ? (
        <Text tone="quiet" center>
          {hint}
        </Text>
      ) : null}
      {children}
    </Stack>
  );
}

export function NotFound(): ReactElement {
  return <Empty icon="search" title={refusalText('notFound')} />;
}

/** A read that is under way, has failed or has its answer. */
export interface ReadState<Data> {
  data: Data | undefined;
  error: unknown;
  retry: () => void;
}

export interface CommandState {
  /** Pass it to the button. It lasts through the double-tap time and the reading back, so a second tap lands on nothing. */
  busy: boolean;
  /** Why the last try saved nothing. Show it in a Notice. */
  error: string | undefined;
}

export function Busy(): ReactElement {
  return (
    <ActivityIndicator aria-label={t('common.loading')} color={useColors().primary} style={styles.middle} />
  );
}

interface LoadedProps<Data> {
  state: ReadState<Data>;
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
