import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { PageDots } from '../components/onboarding/page-dots';
import { BirthPage, CorrelationPage, CountPage, PAGE_TITLES } from '../components/onboarding/pages';
import { Button } from '../components/ui/button';
import { IconButton } from '../components/ui/icon-button';
import { Text } from '../components/ui/text';
import { TextLink } from '../components/ui/text-link';
import { useApp } from '../hooks/app-context';
import { showSaveFailure } from '../hooks/show-toast';
import { useAnnouncement } from '../hooks/use-announcement';
import { useBackButton } from '../hooks/use-back-button';
import { useBirthForm } from '../hooks/use-birth-form';
import { useColors } from '../hooks/use-colors';
import { useProfile } from '../hooks/use-profile';
import { NO_BIRTH_DETAILS } from '../lib/profile/birth-details';
import { TRIAL_DAYS } from '../lib/subscription/entitlement';
import { LIMITED_TEXT_SCALE, SPACE, TOUCH_TARGET } from '../lib/theme';

const LAST_PAGE = PAGE_TITLES.length - 1;

export default function OnboardingScreen() {
  const colors = useColors();
  const { Pager } = useApp().controls;
  const { finishOnboarding } = useProfile();
  const form = useBirthForm(NO_BIRTH_DETAILS);
  const [page, setPage] = useState(0);
  useBackButton(() => setPage(page - 1), page > 0);
  useAnnouncement(PAGE_TITLES[page]);

  function begin() {
    const birth = form.validate();
    if (birth) finishOnboarding(birth).catch(showSaveFailure);
    else setPage(LAST_PAGE);
  }

  return (
    <SafeAreaView style={styles.fill}>
      <View style={styles.top}>
        <View style={styles.leading}>
          {page === 0 ? (
            <Text variant="name">Citlali</Text>
          ) : (
            <IconButton icon="chevron-left" label="Back" onPress={() => setPage(page - 1)} />
          )}
        </View>
        <PageDots page={page} count={PAGE_TITLES.length} />
        <View style={styles.trailing}>
          {page < LAST_PAGE && <TextLink role="button" label="Skip" centred onPress={begin} />}
        </View>
      </View>

      <Pager page={page} onPageChange={setPage}>
        <CountPage />
        <CorrelationPage />
        <BirthPage form={form} />
      </Pager>

      <View style={[styles.bottom, { borderColor: colors.rule }]}>
        {page < LAST_PAGE ? (
          <Button label="Next" kind="main" onPress={() => setPage(page + 1)} />
        ) : (
          <Button label="Begin" kind="main" onPress={begin} />
        )}
        <Text variant="caption" color="muted" centred maxFontSizeMultiplier={LIMITED_TEXT_SCALE}>
          A free {TRIAL_DAYS}-day trial of everything starts now. Today, your birth sign and the
          guide stay free.
        </Text>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.lg,
  },
  leading: { flex: 1, flexDirection: 'row' },
  trailing: { flex: 1, flexDirection: 'row-reverse' },
  bottom: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    gap: SPACE.sm,
    borderTopWidth: 1,
  },
});
