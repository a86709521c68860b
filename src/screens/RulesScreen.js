import { Screen } from '../components/ui';

export function RulesScreen({ navigation }) {
  return <Screen title="Rules" onBack={navigation.goBack} />;
}
