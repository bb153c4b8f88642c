import { StyleSheet, View } from 'react-native';

import { usePrice } from '../../hooks/use-price';
import { usePurchases } from '../../hooks/use-purchases';
import { SPACE } from '../../lib/theme';
import { Button } from '../ui/button';
import { Loading } from '../ui/loading';
import { Notice } from '../ui/notice';
import { Panel } from '../ui/panel';
import { Text } from '../ui/text';

export function MonthlyPlan() {
  const { price, askAgain } = usePrice();
  const { working, subscribe, restore } = usePurchases();
  return (
    <View style={styles.plan}>
      {price.status === 'loading' && <Loading label="Asking the store for the price" />}
      {price.status === 'unavailable' && (
        <Notice
          message="The store gave no price. Check your connection."
          action={{ label: 'Try again', onPress: askAgain }}
        />
      )}
      {price.status === 'known' && (
        <Panel>
          <Text variant="title">{price.text} a month</Text>
          <Text variant="caption" color="muted">
            Charged to your store account now. Renews every month until you cancel in the store, at
            least 24 hours before the month ends.
          </Text>
          <Button
            label="Subscribe"
            kind="main"
            busy={working === 'subscribe'}
            onPress={subscribe}
          />
        </Panel>
      )}
      <Button label="Restore purchases" busy={working === 'restore'} onPress={restore} />
    </View>
  );
}

const styles = StyleSheet.create({ plan: { gap: SPACE.md } });
