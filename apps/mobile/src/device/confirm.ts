import { Alert } from 'react-native';

export interface Question {
  title: string;
  message: string;
  /** The button that goes ahead, such as "Delete". */
  confirmLabel: string;
}

/** Asks before something that cannot be undone. */
export type Confirm = (question: Question) => Promise<boolean>;

export const confirm: Confirm = ({ title, message, confirmLabel }) =>
  new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: 'Cancel', style: 'cancel', onPress: () => resolve(false) },
        { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
