import { useState } from 'react';

import { useApp } from '../../hooks/app-context';
import { showToast } from '../../hooks/show-toast';
import { useBackup } from '../../hooks/use-backup';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { Section } from '../ui/section';
import { Text } from '../ui/text';

export function DataSettings() {
  const { services, store } = useApp();
  const { working, problem, exportFile, importFile } = useBackup();
  const [deleting, setDeleting] = useState(false);

  async function deleteAllData() {
    const confirmed = await services.confirm({
      title: 'Delete all your data?',
      message:
        'Your birth details, star and conversations will be erased from this phone for good. This does not cancel a subscription, which is managed in the store.',
      action: 'Delete',
      destructive: true,
    });
    if (!confirmed) return;
    setDeleting(true);
    const deleted = await store.getState().deleteAllData();
    setDeleting(false);
    showToast(
      deleted ? 'Your data was deleted.' : 'Not everything could be deleted. Please try again.',
    );
  }

  return (
    <Section title="Your data">
      <Text>
        Your star lives only on this phone. Export a backup now and then, and keep it somewhere
        private: anyone with the file can read it.
      </Text>
      <Button label="Export a backup" busy={working === 'export'} onPress={exportFile} />
      <Button label="Import a backup" busy={working === 'import'} onPress={importFile} />
      {problem !== null && <Notice message={problem} />}
      <Button label="Delete all my data" kind="danger" busy={deleting} onPress={deleteAllData} />
    </Section>
  );
}
