import type { ReactElement } from 'react';

import { checks } from '../../components/fields/checks';
import { Field } from '../../components/fields/Field';
import { Stepper } from '../../components/fields/Stepper';
import { Icon } from '../../components/Icon';
import { Across } from '../../components/Layout';
import { Words } from '../../components/Text';
import type { TypedContainers } from '../../domain/containers/containers';
import { CONTAINER_TYPES } from '../../domain/records';
import { t } from '../../i18n';

interface ContainerCountsProps {
  label: string;
  value: TypedContainers;
  onChange: (value: TypedContainers) => void;
  /** The fields get `<testID>-gallon` and `<testID>-slim`. */
  testID?: string;
}

/** A count for each type of container. */
export function ContainerCounts({
  label,
  value,
  onChange,
  testID = 'containers',
}: ContainerCountsProps): ReactElement {
  return (
    <Field label={label} error={checks.count(value.gallon) ?? checks.count(value.slim)}>
      {CONTAINER_TYPES.map((type) => (
        <Across key={type}>
          <Icon name={type} tone="primary" size={26} />
          <Words fill>{t(`common.container.${type}`)}</Words>
          <Stepper
            label={`${label}, ${t(`common.container.${type}`)}`}
            value={value[type]}
            onChange={(text) => onChange({ ...value, [type]: text })}
            testID={`${testID}-${type}`}
          />
        </Across>
      ))}
    </Field>
  );
}
