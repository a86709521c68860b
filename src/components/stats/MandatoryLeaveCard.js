import { useTranslation } from 'react-i18next';

import { useToday } from '../../store/TodayProvider';
import { useFormatters } from '../../utils/useFormatters';
import { MeterCard } from './MeterCard';

const STATUS_STYLES = {
  met: { icon: 'checkmark-circle', tone: 'success' },
  booked: { icon: 'calendar', tone: 'accent' },
  open: { tone: 'warning' },
  missed: { icon: 'alert-circle', tone: 'danger' },
  unknown: { icon: 'help-circle', tone: 'neutral' },
};

function getStatus(requirement, today) {
  const { required_days: requiredDays, taken_days: takenDays } = requirement;
  if (takenDays >= requiredDays) return 'met';
  if (takenDays + requirement.booked_days >= requiredDays) return 'booked';
  if (today <= requirement.due_date) return 'open';
  // Leave taken before the records start may have met the requirement.
  return requirement.recorded_since ? 'unknown' : 'missed';
}

/** Progress towards the days that must be taken by law, from a GrantYear's `mandatory_leave`. */
export function MandatoryLeaveCard({ requirement, hasHourlyLeave }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const status = getStatus(requirement, today);
  const {
    required_days: requiredDays,
    taken_days: takenDays,
    booked_days: bookedDays,
  } = requirement;
  const countedDays = takenDays + bookedDays;
  const isMet = status === 'met';
  const captions = [
    t('stats.dayCounts.taken', { count: takenDays }),
    !isMet && bookedDays > 0 && t('stats.dayCounts.booked', { count: bookedDays }),
    !isMet && hasHourlyLeave && t('stats.mandatory.hoursExcluded'),
    t('stats.mandatory.deadline', { date: formatDate(requirement.due_date) }),
  ];

  return (
    <MeterCard
      title={t('stats.mandatory.title', { count: requiredDays })}
      figure={t(`stats.mandatory.statuses.${status}`, { count: requiredDays - countedDays })}
      value={countedDays}
      max={requiredDays}
      captions={captions.filter(Boolean)}
      {...STATUS_STYLES[status]}
    />
  );
}
