import { Screen } from '../components/ui';

export function ListScreen() {
  return <Screen title="List" />;
}
