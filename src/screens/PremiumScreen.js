import { Screen } from '../components/ui';

export function PremiumScreen({ navigation }) {
  return <Screen title="Premium" onBack={navigation.goBack} />;
}
