import { type ComponentType, memo, type ReactNode, useInsertionEffect, useState } from 'react';

type Handlers = Record<string, (...values: unknown[]) => unknown>;

interface Relay<Props> {
  follow(props: Props): void;
  steady(props: Props): Props;
}

function createRelay<Props extends object>(latest: Props): Relay<Props> {
  const relays: Handlers = {};
  return {
    follow(props) {
      latest = props;
    },
    steady(props) {
      const steady = { ...props } as Handlers;
      for (const name in steady) {
        if (typeof steady[name] === 'function' && name.startsWith('on'))
          steady[name] = relays[name] ??= (...values) => (latest as Handlers)[name]?.(...values);
      }
      return steady as Props;
    },
  };
}

/** Like `memo`, except that a new `on…` handler redraws nothing: the control calls the latest one. */
export function memoControl<Control extends (props: never) => ReactNode>(
  control: Control,
): Control {
  const Drawn = memo(control as unknown as ComponentType<object>);
  return function Steady(props: object): ReactNode {
    const [relay] = useState(() => createRelay(props));
    useInsertionEffect(() => relay.follow(props));
    return <Drawn {...relay.steady(props)} />;
  } as unknown as Control;
}
