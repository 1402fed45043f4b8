import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '../design/theme';
import { radius, size, space, type Tone } from '../design/tokens';
import { Icon, type IconName } from './Icon';
import { SaveSpinner } from './SaveSpinner';
import { withStablePress } from './stablePress';
import { Tap } from './Tap';
import { Text, type Ink } from './Text';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Solid is for a screen's one main action. */
  kind?: 'solid' | 'tinted' | 'plain';
  tone?: Tone;
  icon?: IconName;
  /** 64 px high. */
  large?: boolean;
  /** Shares a line's width with the buttons beside it. */
  fill?: boolean;
  disabled?: boolean;
  /** Takes no taps, but keeps its colour so that a quick save does not flicker. */
  busy?: boolean;
  /** For a screen reader, when the label alone does not say which thing it acts on. */
  spoken?: string;
  testID?: string;
}

function usePaint({ kind = 'tinted', tone = 'primary', disabled }: ButtonProps): {
  ground: string;
  ink: Ink;
} {
  const colors = useColors();
  const shown = disabled ? 'quiet' : tone;
  if (kind === 'plain') return { ground: 'transparent', ink: shown };
  if (kind === 'solid' && !disabled) return { ground: colors[tone], ink: 'onSolid' };
  return { ground: colors[`${shown}Tint`], ink: shown };
}

function BaseButton({ iconOnly, ...props }: ButtonProps & { iconOnly?: boolean }): ReactElement {
  const { label, icon, large, disabled, busy } = props;
  const { ground, ink } = usePaint(props);
  const side = large ? size.wetTarget : size.target;
  return (
    <Tap
      label={props.spoken ?? label}
      onPress={props.onPress}
      disabled={disabled || busy}
      testID={props.testID}
      style={[
        styles.button,
        { minHeight: side, minWidth: iconOnly ? side : size.target, backgroundColor: ground },
        !iconOnly && styles.padded,
        props.fill && styles.fill,
        disabled && styles.disabled,
      ]}
    >
      {icon && <Icon name={icon} tone={ink} size={large ? 24 : 20} />}
      {!iconOnly && (
        <Text look={large ? 'heading' : 'strong'} tone={ink} center>
          {label}
        </Text>
      )}
      {busy && !iconOnly && <SaveSpinner ink={ink} />}
    </Tap>
  );
}

const KeptButton = withStablePress(BaseButton);

export const Button: (props: ButtonProps) => ReactElement = KeptButton;

/** Shows the icon alone. The label is for a screen reader. */
export function IconButton(props: ButtonProps & { icon: IconName }): ReactElement {
  return <KeptButton kind="plain" {...props} iconOnly />;
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius.field,
    maxWidth: '100%',
  },
  padded: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  fill: { flexGrow: 1, flexShrink: 1 },
  disabled: { opacity: 0.7 },
});
