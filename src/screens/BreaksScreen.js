import { useTranslation } from 'react-i18next';

import { useRefresh } from '../api/refresh';
import { DismissedBreaks } from '../components/breaks/DismissedBreaks';
import { PlanControls } from '../components/breaks/PlanControls';
import { PlanFooter } from '../components/breaks/PlanFooter';
import { PlanResults } from '../components/breaks/PlanResults';
import { useBreakBooking } from '../components/breaks/useBreakBooking';
import { useBreakPlanner } from '../components/breaks/useBreakPlanner';
import { Screen } from '../components/ui';

/** Suggests and books long breaks. The route's `to` is the last usable date of expiring leave. */
export function BreaksScreen({ navigation, route }) {
  const lastUsableDate = route.params?.to;
  // A reminder can change `to` while the screen is open; the key then starts a new plan.
  return (
    <Planner key={lastUsableDate} lastUsableDate={lastUsableDate} onBack={navigation.goBack} />
  );
}

function Planner({ lastUsableDate, onBack }) {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const planner = useBreakPlanner(lastUsableDate);
  const booking = useBreakBooking(planner);
  const hasFooter = planner.isLoaded && planner.hasBreaks;

  return (
    <Screen
      title={t('breaks.title')}
      onBack={onBack}
      onRefresh={refresh}
      footer={hasFooter && <PlanFooter planner={planner} booking={booking} />}
    >
      {planner.hasCriteria && <PlanControls planner={planner} />}
      <PlanResults planner={planner} booking={booking} />
      <DismissedBreaks breaks={planner.dismissedBreaks} onRestore={planner.restoreBreak} />
    </Screen>
  );
}
