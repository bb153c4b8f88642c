import { useProfile } from '../../hooks/use-profile';
import { UnreadableNotice } from '../ui/notice';

export function ProfileNotice() {
  const { status, load } = useProfile();
  if (status !== 'unreadable') return null;
  return <UnreadableNotice what="your profile" onRetry={load} />;
}
