import { Screen } from '../components/ui';

export function RuleSetEditorScreen({ navigation }) {
  return <Screen title="RuleSetEditor" onBack={navigation.goBack} />;
}
