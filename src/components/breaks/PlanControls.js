import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../utils/useFormatters';
import { ListRow, RowGroup, SegmentedControl } from '../ui';
import { BudgetCard } from './BudgetCard';
import { KINDS } from './criteria';
import { PeriodSheet } from './PeriodSheet';
import { describePeriod } from './periodText';

/** The controls for a plan's budget, kind of break and period. */
export function PlanControls({ planner }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [isPeriodSheetOpen, setIsPeriodSheetOpen] = useState(false);
  const { criteria, balance, changeCriteria } = planner;

  function selectPeriod(period) {
    setIsPeriodSheetOpen(false);
    changeCriteria({ period });
  }

  return (
    <>
      <BudgetCard planner={planner} />
      <SegmentedControl
        label={t('breaks.kind')}
        options={KINDS.map((kind) => ({ value: kind, label: t(`breaks.kinds.${kind}`) }))}
        value={criteria.kind}
        onChange={(kind) => changeCriteria({ kind })}
      />
      <RowGroup>
        <ListRow
          {...describePeriod(criteria.period, t, formatters)}
          onPress={() => setIsPeriodSheetOpen(true)}
        />
      </RowGroup>
      {isPeriodSheetOpen && (
        <PeriodSheet
          period={criteria.period}
          nextExpiry={balance?.next_expiry}
          onSelect={selectPeriod}
          onClose={() => setIsPeriodSheetOpen(false)}
        />
      )}
    </>
  );
}
