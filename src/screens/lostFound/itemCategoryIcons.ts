import type { ItemCategory } from '../../../domain/lostFound/itemCategory';
import type { IconName } from '../../components/AppIcon';

export const ICON_BY_CATEGORY: Record<ItemCategory, IconName> = {
  passport: 'globe-outline',
  documents: 'id-card-outline',
  wallet: 'wallet-outline',
  keys: 'key-outline',
  phone: 'phone-portrait-outline',
  electronics: 'laptop-outline',
  bag: 'bag-handle-outline',
  jewellery: 'diamond-outline',
  pet: 'paw-outline',
  other: 'cube-outline',
};
