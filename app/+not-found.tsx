import { NothingHere } from '../components/shell/nothing-here';

export default function NotFoundScreen() {
  return <NothingHere />;
}
