import { Alert } from 'react-native';

import type { Confirmation } from '../services';

export function confirm({ title, message, action, destructive }: Confirmation): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: 'Cancel', style: 'cancel', onPress: () => resolve(false) },
        {
          text: action,
          style: destructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      // On Android, the back button and a tap outside close the alert without pressing a button.
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}
