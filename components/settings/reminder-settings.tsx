import { useStore } from 'zustand';

import { useApp, useStores } from '../../hooks/app-context';
import type { Profile } from '../../lib/profile/profile';
import { Notice } from '../ui/notice';
import { Section } from '../ui/section';
import { SwitchRow } from '../ui/switch-row';

export function ReminderSettings({ profile }: { profile: Profile }) {
  const { controls, services } = useApp();
  const { problem, turnOn, turnOff, setTime } = useStore(useStores().reminder);
  return (
    <Section title="Reminder">
      <SwitchRow
        label="Daily reminder"
        value={profile.reminderEnabled}
        onChange={(on) => (on ? turnOn() : turnOff())}
      />
      {problem === 'denied' && (
        <Notice
          message="Enable notifications in system settings"
          action={{ label: 'Open system settings', onPress: services.reminders.openSystemSettings }}
        />
      )}
      {problem === 'failed' && <Notice message="The reminder could not be set. Try again." />}
      <controls.TimeField label="Reminder time" value={profile.reminderTime} onChange={setTime} />
    </Section>
  );
}
