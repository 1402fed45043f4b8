import { useEffect, useState, type ComponentType, type ReactElement } from 'react';

import { Loaded } from './States';

/**
 * A part whose code loads when it is first drawn. React.lazy would keep a failed load for good, and take the screen
 * and what was typed on it down too. This one offers to try again, in its own place.
 */
export function lazyPart<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
): (props: Props) => ReactElement {
  let loaded: { default: ComponentType<Props> } | undefined;
  return function LazyPart(props) {
    const [data, setData] = useState(loaded);
    const [error, setError] = useState<unknown>();
    useEffect(() => {
      if (!data && !error) load().then((part) => setData((loaded = part)), setError);
    }, [data, error]);
    return (
      <Loaded state={{ data, error, retry: () => setError(undefined) }}>
        {({ default: Part }) => <Part {...props} />}
      </Loaded>
    );
  };
}

type PropsIn<Parts, Name extends keyof Parts> = Parts[Name] extends (props: infer Props) => unknown
  ? Props & object
  : never;

/** Several parts from one import: Metro would put what two imports share in a script that loads at launch. */
export function lazyParts<Parts>(load: () => Promise<Parts>) {
  return <Name extends keyof Parts>(name: Name): ((props: PropsIn<Parts, Name>) => ReactElement) =>
    lazyPart(async () => ({ default: (await load())[name] as ComponentType<PropsIn<Parts, Name>> }));
}
