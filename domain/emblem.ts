/** The emblem, a crenellated gateway, in a 100 × 100 view box. The app icons use the same paths. */
export const EMBLEM_VIEW_BOX_SIZE = 100;

export const EMBLEM_WALL_PATH =
  'M14 88V20h12v9h8v-17h12v9h8v-9h12v17h8v-9h12v68H68V62c0-11-8-18-18-25c-10 7-18 14-18 25v26z';

export const EMBLEM_PIN_PATH =
  'M50 86c-6-8-10-13-10-19a10 10 0 0 1 20 0c0 6-4 11-10 19zm0-15a4 4 0 1 0 0-8a4 4 0 0 0 0 8z';
