import { useState, type ReactNode } from 'react';
import { useLocale } from '../../i18n/useLocale';
import type { IconName } from '../AppIcon';
import Column from '../Column';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import BottomSheet from './BottomSheet';

export interface OverflowMenuItem {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  /** Disables the item, and is shown below its label. */
  disabledReason?: string;
  /** Called as the menu closes. The screen holds any sheet that it opens. */
  onPress(): void;
}

interface OverflowMenuProps {
  /** Names the row that the menu belongs to. A screen's own menu has none. */
  subject?: string;
  isDisabled?: boolean;
  /** `false` omits an item. Without items, nothing renders. */
  items: (OverflowMenuItem | false)[];
}

export default function OverflowMenu({
  subject,
  isDisabled,
  items,
}: OverflowMenuProps): ReactNode {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const menuItems = items.filter(item => item !== false);

  function selectItem(item: OverflowMenuItem): void {
    setIsOpen(false);
    item.onPress();
  }

  if (menuItems.length === 0) {
    return null;
  }
  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label={
          subject
            ? t('common.moreActionsFor', { name: subject })
            : t('common.moreActions')
        }
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet
          title={subject ?? t('common.moreActions')}
          onClose={() => setIsOpen(false)}
        >
          <Column>
            {menuItems.map(item => (
              <ListRow
                key={item.label}
                title={item.label}
                subtitle={item.disabledReason}
                icon={item.icon}
                isDestructive={item.isDestructive}
                isDisabled={item.disabledReason !== undefined}
                onPress={() => selectItem(item)}
              />
            ))}
          </Column>
        </BottomSheet>
      )}
    </>
  );
}
