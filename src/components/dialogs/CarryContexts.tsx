import { Component, use, type Context, type ReactElement, type ReactNode } from 'react';

/** Wraps what will be drawn elsewhere in the contexts that hold here. */
export type Carry = (children: ReactNode) => ReactNode;

interface Props {
  children: (carry: Carry) => ReactElement;
}

interface Fiber {
  return: Fiber | null;
  type: { $$typeof?: symbol } | null;
}

const CONTEXT = Symbol.for('react.context');

function contextsAbove(component: Component<Props>): Context<unknown>[] {
  const found = new Set<Context<unknown>>();
  let fiber = (component as unknown as { _reactInternals: Fiber | null })._reactInternals;
  for (; fiber; fiber = fiber.return) {
    if (fiber.type?.$$typeof === CONTEXT) found.add(fiber.type as Context<unknown>);
  }
  return [...found];
}

function Reader({ contexts, children }: Props & { contexts: Context<unknown>[] }): ReactElement {
  const held: [Context<unknown>, unknown][] = [];
  for (const context of contexts) held.push([context, use(context)]);
  return children((content) =>
    held.reduce((inner, [Provider, value]) => <Provider value={value}>{inner}</Provider>, content),
  );
}

/**
 * React Native has no portal, and React has no public list of the contexts above a component, so this reads
 * them from React's own tree. React's version is pinned, and Dialog.test.tsx fails if that tree changes.
 */
export class CarryContexts extends Component<Props> {
  private contexts: Context<unknown>[] | undefined;

  override render(): ReactNode {
    this.contexts ??= contextsAbove(this);
    return <Reader contexts={this.contexts}>{this.props.children}</Reader>;
  }
}
