import { Screen } from '../components/ui';

export function BreaksScreen({ navigation }) {
  return <Screen title="Breaks" onBack={navigation.goBack} />;
}
