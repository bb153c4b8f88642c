import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useApp } from './app-context';

/** Asks before the user leaves a screen with changes that are not saved. */
export function useDiscardWarning(hasChanges: boolean) {
  const { confirm } = useApp().services;
  const navigation = useNavigation();

  usePreventRemove(hasChanges, async ({ data }) => {
    const confirmed = await confirm({
      title: 'Discard your changes?',
      message: 'They have not been saved.',
      action: 'Discard',
      destructive: true,
    });
    if (confirmed) navigation.dispatch(data.action);
  });
}
