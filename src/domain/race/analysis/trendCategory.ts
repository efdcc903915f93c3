import { BOAT_CLASSES, type BoatClass, type RaceCategory } from '../types';

/** `boatClasses` are the classes that have races at the distance of `category`. */
export type TrendCategory = { category: RaceCategory; boatClasses: BoatClass[] };

/**
 * Completes `selection` from the first of `racedCategories`, or else from `defaultCategory`. A boat
 * class without races at the selected distance is replaced by one that has some.
 */
export function resolveTrendCategory(
  selection: Partial<RaceCategory>,
  racedCategories: RaceCategory[],
  defaultCategory: RaceCategory,
): TrendCategory {
  const { distanceM, boatClass } = { ...defaultCategory, ...racedCategories[0], ...selection };
  const boatClasses = BOAT_CLASSES.filter((candidate) =>
    racedCategories.some((raced) => raced.distanceM === distanceM && raced.boatClass === candidate),
  );
  const racedClass = [boatClass, defaultCategory.boatClass, ...boatClasses].find((candidate) =>
    boatClasses.includes(candidate),
  );
  return { category: { distanceM, boatClass: racedClass ?? boatClass }, boatClasses };
}
