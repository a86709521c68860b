import { Sheet } from '../components/ui';

export function DayEditorScreen({ navigation }) {
  return <Sheet title="DayEditor" onClose={navigation.goBack} />;
}
