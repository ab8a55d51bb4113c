import type * as z from 'zod';

/**
 * Who may call a route.
 * - `anyone`: guests too. A token, if sent, must be valid.
 * - `signed_in`: any account, suspended or not.
 * - `unsuspended`: an account in good standing.
 * - `member`: the same, with a name, a city and the terms accepted.
 * - `moderator`: an account in good standing that has the role.
 */
export type Access = 'anyone' | 'signed_in' | 'unsuspended' | 'member' | 'moderator';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Each `:name` stands for a UUID. */
  path: string;
  access: Access;
  summary: string;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body is multipart form data with one `file`. */
  takesFile?: true;
  /** Without one, the route answers 204. */
  output?: z.ZodType;
}

export type RouteTable = Record<string, Route>;

type ParamNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;

export type ParamsOf<R extends Route> = Record<ParamNames<R['path']>, string>;

export type OutputOf<R extends Route> = R extends { output: z.ZodType<infer Output> }
  ? Output
  : void;

/** What a client passes: the path's ids by name, and the query or body as typed. */
export type CallOf<R extends Route> = ParamsOf<R> &
  (R extends { query: z.ZodType<unknown, infer Query> } ? { query?: Query } : unknown) &
  (R extends { body: z.ZodType<unknown, infer Body> } ? { body: Body } : unknown) &
  (R extends { takesFile: true } ? { body: FormData } : unknown);
