import type { ReactElement, ReactNode } from 'react';

import { themed } from '../../design/theme';
import { radius, size, space, typeScale } from '../../design/tokens';
import { t } from '../../i18n';
import { Stack } from '../Layout';
import { Text } from '../Text';
import { useSpoken } from '../useSpoken';

export interface FieldProps {
  label: string;
  /** Keeps the label for a screen reader only, where the place makes it plain. */
  bare?: boolean;
  hint?: string;
  error?: string;
  testID?: string;
}

/** A control with its label above it and its error under it. */
export function Field({
  label,
  bare,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  useSpoken(error && t('common.fieldError', { label, error }));
  return (
    <Stack gap="xs">
      {!bare && (
        <Text look="label" tone="quiet">
          {label}
        </Text>
      )}
      {children}
      {error || hint ? (
        <Text look="caption" tone={error ? 'danger' : 'quiet'} role={error ? 'alert' : undefined}>
          {error ?? hint}
        </Text>
      ) : null}
    </Stack>
  );
}

export const useFieldStyles = themed((colors) => ({
  box: {
    minHeight: size.target,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.field,
    paddingHorizontal: space.md,
    backgroundColor: colors.card,
  },
  text: { fontFamily: typeScale.body.fontFamily, fontSize: typeScale.body.fontSize, color: colors.text },
  wrong: { borderColor: colors.danger, borderWidth: 2 },
}));
