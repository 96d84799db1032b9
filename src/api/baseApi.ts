import { createApi, fetchBaseQuery } from '@reduxjs/toolkit/query/react';

/** generated.ts injects the endpoints. */
export const baseApi = createApi({ baseQuery: fetchBaseQuery(), endpoints: () => ({}) });
