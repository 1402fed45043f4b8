import type { ReactElement } from 'react';

import { checks } from '../../components/fields/checks';
import { Field } from '../../components/fields/Field';
import { Stepper } from '../../components/fields/Stepper';
import { Icon } from '../../components/Icon';
import { Inline } from '../../components/Layout';
import { Text } from '../../components/Text';
import { CONTAINER_TYPES } from '../../domain/records';
import type { TypedContainers } from '../../forms/containers/typedContainers';
import { t } from '../../i18n';

interface ContainerCountsProps {
  label: string;
  value: TypedContainers;
  onChange: (value: TypedContainers) => void;
  /** For counts that may be blank: takes the place of the usual check. */
  verdict?: { error: string | undefined };
  /** The fields get `<testID>-gallon` and `<testID>-slim`. */
  testID?: string;
}

/** A count for each type of container. */
export function ContainerCounts({
  label,
  value,
  onChange,
  verdict,
  testID = 'containers',
}: ContainerCountsProps): ReactElement {
  return (
    <Field
      label={label}
      error={verdict ? verdict.error : (checks.count(value.gallon) ?? checks.count(value.slim))}
    >
      {CONTAINER_TYPES.map((type) => (
        <Inline key={type}>
          <Icon name={type} tone="primary" size={26} />
          <Text fill>{t(`common.container.${type}`)}</Text>
          <Stepper
            label={`${label}, ${t(`common.container.${type}`)}`}
            value={value[type]}
            wrong={verdict && !verdict.error ? false : undefined}
            onChange={(text) => onChange({ ...value, [type]: text })}
            testID={`${testID}-${type}`}
          />
        </Inline>
      ))}
    </Field>
  );
}
