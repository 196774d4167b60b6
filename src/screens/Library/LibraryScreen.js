import { Header } from '../../components/common/Header';
import { Screen } from '../../components/common/Screen';

export function LibraryScreen() {
  return <Screen header={<Header hasBrand />} />;
}
