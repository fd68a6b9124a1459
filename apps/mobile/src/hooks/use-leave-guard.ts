import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import type { Question } from '@/device/confirm';

export const DISCARD: Question = {
  title: 'Leave without saving?',
  message: 'What you entered here will be lost.',
  confirmLabel: 'Discard',
};

/** While a screen holds unsaved work, every way off it waits for `mayLeave`. */
export function useLeaveGuard(hasUnsavedWork: boolean, mayLeave: () => Promise<boolean>): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedWork, ({ data }) => {
    void mayLeave().then((may) => {
      if (may) navigation.dispatch(data.action);
    });
  });
}
