import { openTab } from '../../hooks/open-tab';
import { Button } from '../ui/button';
import { Screen } from '../ui/screen';
import { Text } from '../ui/text';

export function NothingHere({
  message = 'That link leads to no page in Citlali.',
}: {
  message?: string;
}) {
  return (
    <Screen>
      <Text variant="prose">{message}</Text>
      <Button label="Go to Today" kind="main" onPress={() => openTab('/')} />
    </Screen>
  );
}
