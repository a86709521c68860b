import { SIZES } from '../../constants/spacing';
import { Card, Skeleton, SkeletonGroup, SkeletonRows } from '../ui';

/** Two break cards that are loading and, with `includesControls`, the controls above them. */
export function PlanSkeleton({ includesControls = false }) {
  return (
    <SkeletonGroup>
      {includesControls && (
        <>
          <Skeleton height={110} radius="headerCard" />
          <Skeleton height={SIZES.touchTarget} radius="input" />
          <SkeletonRows count={1} />
        </>
      )}
      <BreakCardSkeleton />
      <BreakCardSkeleton />
    </SkeletonGroup>
  );
}

function BreakCardSkeleton() {
  return (
    <Card>
      <Skeleton width="35%" height={20} />
      <Skeleton width="55%" />
      <Skeleton height={SIZES.touchTarget} />
      <Skeleton width="45%" />
    </Card>
  );
}
