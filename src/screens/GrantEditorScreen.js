import { Sheet } from '../components/ui';

export function GrantEditorScreen({ navigation }) {
  return <Sheet title="GrantEditor" onClose={navigation.goBack} />;
}
