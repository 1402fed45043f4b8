import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '../design/theme';
import { radius, space, type Tone } from '../design/tokens';
import { Icon, type IconName } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';
import { useSpoken } from './useSpoken';

const ICONS: Record<Tone, IconName> = {
  quiet: 'info',
  primary: 'info',
  accent: 'alert-triangle',
  success: 'check-circle',
  danger: 'alert-circle',
};

interface NoticeProps {
  /** Without it, nothing shows, so a command's error can be passed as it is. */
  text: string | undefined;
  tone?: Tone;
  /** A plain button at the right. */
  children?: ReactNode;
  testID?: string;
}

/** A message in its place on the page. Errors go here because a toast hides under a dialog. */
export function Notice({ text, tone = 'danger', children, testID }: NoticeProps): ReactElement | null {
  const backgroundColor = useColors()[`${tone}Tint`];
  useSpoken(tone === 'danger' ? text : undefined);
  if (!text) return null;
  return (
    <Inline
      testID={testID}
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor }]}
    >
      <Icon name={ICONS[tone]} tone={tone} size={20} />
      <Text look="label" tone={tone} fill style={styles.text}>
        {text}
      </Text>
      {children}
    </Inline>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.field, paddingHorizontal: space.md },
  text: { paddingVertical: space.md },
});
