import { RADIUS } from '../../constants/theme';
import { Columns, Skeleton, SkeletonCards } from '..';

const TILE_HEIGHT = 70;

export function TimesheetsSkeleton() {
  const tile = <Skeleton height={TILE_HEIGHT} radius={RADIUS.card} />;
  return (
    <>
      <Columns gap="sm">
        {tile}
        {tile}
        {tile}
      </Columns>
      <SkeletonCards count={5} />
    </>
  );
}
