import type { ComponentProps, ComponentType, ReactElement } from 'react';

import { lazyPart } from '../../components/lazyPart';

type Parts = typeof import('./parts');

/** One import for all of them: Metro would put what two imports share in a script that loads at launch. */
function part<Name extends keyof Parts>(name: Name): (props: ComponentProps<Parts[Name]>) => ReactElement {
  return lazyPart(async () => ({
    default: (await import('./parts'))[name] as ComponentType<ComponentProps<Parts[Name]>>,
  }));
}

export const PairDialog = part('PairDialog');
export const PairingCode = part('PairingCode');
export const PhoneHome = part('PhoneHome');
export const ReceiveDialog = part('ReceiveDialog');
export const RegularsCode = part('RegularsCode');
export const RunCode = part('RunCode');
export const UnpairDialog = part('UnpairDialog');
