import { Screen } from '../components/ui';

export function BalanceScreen({ navigation }) {
  return <Screen title="Balance" onBack={navigation.goBack} />;
}
