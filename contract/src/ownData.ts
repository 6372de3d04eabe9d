import { defineRoute } from './route';

export const ownDataFile = { name: 'petri-data.zip', type: 'application/zip' } as const;

export const downloadOwnData = defineRoute({
  method: 'GET',
  path: '/account/data',
  summary: 'Everything stored about the caller, with their photos, as a zip file',
  access: 'user',
});
