import { useEffect } from 'react';
import { useStores } from '../stores/StoresContext';

/** Counts the calling form while `hasUnsavedChanges` is true, which defers the update screen. */
export function useTrackUnsavedForm(hasUnsavedChanges: boolean): void {
  const { unsavedFormStore } = useStores();

  useEffect(() => {
    function addToCount(delta: number): void {
      unsavedFormStore.setState(({ unsavedFormCount }) => ({
        unsavedFormCount: unsavedFormCount + delta,
      }));
    }

    if (hasUnsavedChanges) {
      addToCount(1);
      return () => addToCount(-1);
    }
  }, [hasUnsavedChanges, unsavedFormStore]);
}
