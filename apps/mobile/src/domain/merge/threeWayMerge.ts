import isEqual from 'fast-deep-equal';

/** Takes the side that changed, or `preferred` if both did. Without a base, both count as changed. */
export function mergeValue<Value>(base: Value | undefined, preferred: Value, other: Value): Value {
  return isEqual(base, preferred) ? other : preferred;
}

export function isConflict<Value>(
  base: Value | undefined,
  preferred: Value,
  other: Value,
): boolean {
  return !isEqual(base, other) && !isEqual(base, preferred) && !isEqual(preferred, other);
}

/** Merges each field of an object separately. */
function mergeFields<Entity extends object>(
  base: Entity | undefined,
  preferred: Entity,
  other: Entity,
): Entity {
  const merged = { ...preferred };
  for (const field of Object.keys(preferred) as (keyof Entity)[]) {
    merged[field] = mergeValue(base?.[field], preferred[field], other[field]);
  }
  return merged;
}

interface CollectionRules<Entity> {
  getKey(entity: Entity): string;
  /** Whether `edited` is kept although the other side removed it. By default a removal wins. */
  overridesRemoval?(base: Entity, edited: Entity): boolean;
  /** Whether the user set `entity`. That beats a concurrent change or removal by automation. */
  isSetByUser?(entity: Entity): boolean;
}

/** Merges additions, removals and field changes. Entities that only `other` has come last. */
export function mergeCollections<Entity extends object>(
  base: Entity[] | undefined,
  preferred: Entity[],
  other: Entity[],
  { getKey, overridesRemoval, isSetByUser }: CollectionRules<NoInfer<Entity>>,
): Entity[] {
  const indexByKey = (entities: Entity[]): Map<string, Entity> =>
    new Map(entities.map((entity) => [getKey(entity), entity]));
  const baseByKey = indexByKey(base ?? []);
  const preferredByKey = indexByKey(preferred);
  const otherByKey = indexByKey(other);
  const overridesAutomation = (entity: Entity, otherVersion: Entity): boolean =>
    isSetByUser !== undefined && isSetByUser(entity) && !isSetByUser(otherVersion);

  return [...indexByKey([...preferred, ...other])].flatMap(([key, entity]) => {
    const baseEntity = baseByKey.get(key);
    const preferredEntity = preferredByKey.get(key);
    const otherEntity = otherByKey.get(key);
    if (preferredEntity && otherEntity) {
      return overridesAutomation(otherEntity, preferredEntity)
        ? [mergeFields(baseEntity, otherEntity, preferredEntity)]
        : [mergeFields(baseEntity, preferredEntity, otherEntity)];
    }
    const isKept =
      !baseEntity ||
      overridesAutomation(entity, baseEntity) ||
      overridesRemoval?.(baseEntity, entity);
    return isKept ? [entity] : [];
  });
}
