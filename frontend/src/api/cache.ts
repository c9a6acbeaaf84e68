import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { RESOURCES, type EndpointName, type LiveMessage, type Page } from '@waste/core';
import { calls } from './calls';
import { toFailure, type Failure } from './failure';
import type { Http } from './http';

/** The store's thunk `extraArgument`. */
export interface StoreExtra {
  http: Http;
}

interface Request {
  name: EndpointName;
  args: object;
}

const LIST = 'LIST';
/** A list of many pages, where a live message re-reads only the page that it touches. */
export const LONG_LIST = 'LONG_LIST';

const baseQuery: BaseQueryFn<Request, unknown, Failure> = async ({ name, args }, { extra }) => {
  try {
    return { data: await (extra as StoreExtra).http.call(name, args as never) };
  } catch (error) {
    return { error: toFailure(error) };
  }
};

/** A detail goes stale with its own record; anything else, with any record of the resources that it shows. */
function tagsOf({ name, args }: Request) {
  const { resources } = calls[name];
  return resources.map((type, i) => ({ type, id: i === 0 && 'id' in args ? String(args.id) : LIST }));
}

/** The cached replies that a live message outdates. */
export const tagsChangedBy = ({ resource, id }: LiveMessage) => [
  { type: resource, id },
  { type: resource, id: LIST },
];

export const api = createApi({
  baseQuery,
  tagTypes: RESOURCES,
  // By default, one slow read holds back every live refresh.
  invalidationBehavior: 'immediately',
  endpoints: (build) => ({
    read: build.query<unknown, Request>({
      query: (request) => request,
      providesTags: (_result, _error, request) => tagsOf(request),
    }),
    pages: build.infiniteQuery<Page<unknown>, Request, string>({
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { name, args }, pageParam }) => ({ name, args: { ...args, cursor: pageParam || undefined } }),
      providesTags: (result, _error, request) =>
        tagsOf(request).map((tag, i) => (i === 0 && (result?.pages.length ?? 0) > 2 ? { ...tag, id: LONG_LIST } : tag)),
    }),
  }),
});
