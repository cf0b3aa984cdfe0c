import type { Migration } from './migration';

/** In the order of their numbers, starting at 1. docs/stored-data.md describes how to add one. */
export const MIGRATIONS: Migration[] = [];
