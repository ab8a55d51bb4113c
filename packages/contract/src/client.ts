import type { CallOf, OutputOf, Route } from './route';
import { ROUTES, type RouteName, type Routes } from './route-table';

export interface HttpCall {
  method: Route['method'];
  path: string;
  query?: object;
  body?: unknown;
}

type Arguments<R extends Route, Options> =
  object extends CallOf<R>
    ? [call?: CallOf<R>, options?: Options]
    : [call: CallOf<R>, options?: Options];

export type Client<Options = never> = {
  [Name in RouteName]: (
    ...call: Arguments<Routes[Name], Options>
  ) => Promise<OutputOf<Routes[Name]>>;
};

/** One typed method per route, over whatever transport `send` uses. */
export function clientOver<Options>(
  send: (call: HttpCall, options?: Options) => Promise<unknown>,
): Client<Options> {
  const methods = Object.entries(ROUTES).map(([name, { method, path }]) => [
    name,
    (
      { query, body, ...ids }: Partial<HttpCall> & Record<string, unknown> = {},
      options?: Options,
    ) => {
      const filled = path.replace(/:(\w+)/g, (_, id: string) =>
        encodeURIComponent(String(ids[id])),
      );
      return send({ method, path: filled, query, body }, options);
    },
  ]);
  return Object.fromEntries(methods) as Client<Options>;
}
