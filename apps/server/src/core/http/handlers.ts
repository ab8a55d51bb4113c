import type { OutputOf, ParamsOf, Route, RouteTable } from '@qaris/contract';
import type * as z from 'zod';
import type { Viewer } from '../access';

/** A request that has passed its route's access check and validation. */
export type Call<R extends Route> = ParamsOf<R> & {
  viewer: R['access'] extends 'anyone' ? Viewer | null : Viewer;
  query: R extends { query: z.ZodType<infer Query> } ? Query : undefined;
  body: R extends { body: z.ZodType<infer Body> }
    ? Body
    : R extends { takesFile: true }
      ? Buffer
      : undefined;
  ip: string;
};

export type Handlers<Table extends RouteTable> = {
  [Name in keyof Table]: (call: Call<Table[Name]>) => Promise<OutputOf<Table[Name]>>;
};
