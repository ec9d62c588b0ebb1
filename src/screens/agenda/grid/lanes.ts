/** Divides a column's width between cards that overlap, so that none covers another. */
import type {Span} from './minutes';

/** Fractions of the column's width. */
export interface Lane {
  left: number;
  width: number;
}

interface Item extends Span {
  isActive: boolean;
}

const FULL_LANE: Lane = {left: 0, width: 1};
const ACTIVE_LANE: Lane = {left: 0, width: 0.7};
const INACTIVE_LANE: Lane = {left: 0.7, width: 0.3};

/** Groups items that overlap, directly or through others. */
const listClusters = <Value extends Span>(items: Value[]): Value[][] => {
  const clusters: Value[][] = [];
  let clusterEnd = -Infinity;
  for (const item of [...items].sort(
    (left, right) => left.start - right.start,
  )) {
    if (item.start >= clusterEnd) {
      clusters.push([]);
    }
    clusters.at(-1)?.push(item);
    clusterEnd = Math.max(clusterEnd, item.end);
  }
  return clusters;
};

const divideLane = <Value extends Span>(
  sortedItems: Value[],
  lane: Lane,
): (Value & Lane)[] => {
  const groups: Value[][] = [];
  for (const item of sortedItems) {
    const freeGroup = groups.find(group =>
      group.every(({end}) => end <= item.start),
    );
    if (freeGroup) {
      freeGroup.push(item);
    } else {
      groups.push([item]);
    }
  }
  const width = lane.width / groups.length;
  return groups.flatMap((group, index) =>
    group.map(item => ({...item, left: lane.left + index * width, width})),
  );
};

export const assignLanes = <Value extends Item>(
  items: Value[],
): (Value & Lane)[] =>
  listClusters(items).flatMap(cluster => {
    const activeItems = cluster.filter(item => item.isActive);
    const inactiveItems = cluster.filter(item => !item.isActive);
    if (activeItems.length === 0 || inactiveItems.length === 0) {
      return divideLane(cluster, FULL_LANE);
    }
    return [
      ...divideLane(activeItems, ACTIVE_LANE),
      ...divideLane(inactiveItems, INACTIVE_LANE),
    ];
  });
