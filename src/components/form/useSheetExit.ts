import {
  NavigationContext,
  type EventArg,
  type NavigationAction,
} from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useState } from 'react';
import { isBackAction } from '../../hooks/useCloseForm';
import { useTrackUnsavedForm } from '../../hooks/useTrackUnsavedForm';

type BeforeRemoveEvent = EventArg<
  'beforeRemove',
  true,
  { action: NavigationAction }
>;

interface SheetExit {
  isConfirmingExit: boolean;
  requestExit(): void;
  cancelExit(): void;
  confirmExit(): void;
}

/** Asks before a sheet with unsaved input closes, or an alert or a link removes its screen. */
export function useSheetExit(
  hasUnsavedChanges: boolean,
  onClose: () => void,
): SheetExit {
  // Undefined for a sheet outside the navigator, which no navigation removes.
  const navigation = useContext(NavigationContext);
  const [pendingExit, setPendingExit] = useState<{
    blockedAction?: NavigationAction;
  } | null>(null);
  useTrackUnsavedForm(hasUnsavedChanges);

  const blockRemoval = useEffectEvent((event: BeforeRemoveEvent) => {
    if (hasUnsavedChanges && isBackAction(event.data.action)) {
      // A form below this sheet that has also blocked the action asks next, and resumes it.
      setPendingExit(
        event.defaultPrevented ? {} : { blockedAction: event.data.action },
      );
      event.preventDefault();
    }
  });
  useEffect(
    () => navigation?.addListener('beforeRemove', event => blockRemoval(event)),
    [navigation],
  );

  return {
    isConfirmingExit: pendingExit !== null,
    requestExit: () => (hasUnsavedChanges ? setPendingExit({}) : onClose()),
    cancelExit: () => setPendingExit(null),
    confirmExit() {
      onClose();
      if (pendingExit?.blockedAction) {
        navigation?.dispatch(pendingExit.blockedAction);
      }
    },
  };
}
