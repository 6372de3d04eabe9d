import type { Event } from '../platform/events';

/** An import added or changed waters, so whatever was derived from the catalogue is stale. */
export const catalogueChanged: Event<null> = { name: 'catalogue.changed' };
