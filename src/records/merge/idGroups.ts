/** A union-find over ids. A group's root is its smallest id, and so the same on every phone. */
export class IdGroups {
  private readonly parents = new Map<string, string>();

  constructor(pairs: readonly (readonly [string, string])[]) {
    for (const [firstId, secondId] of pairs) this.joinIds(firstId, secondId);
  }

  findRoot(id: string): string {
    const path: string[] = [];
    let root = id;
    for (let parent = this.parents.get(root); parent; parent = this.parents.get(root)) {
      path.push(root);
      root = parent;
    }
    for (const memberId of path) this.parents.set(memberId, root);
    return root;
  }

  joinIds(firstId: string, secondId: string): void {
    const firstRoot = this.findRoot(firstId);
    const secondRoot = this.findRoot(secondId);
    if (firstRoot < secondRoot) this.parents.set(secondRoot, firstRoot);
    if (secondRoot < firstRoot) this.parents.set(firstRoot, secondRoot);
  }

  areJoined(firstId: string, secondId: string): boolean {
    return this.findRoot(firstId) === this.findRoot(secondId);
  }
}

/** `Map.groupBy`, which Hermes lacks. */
export function groupByKey<Item>(items: readonly Item[], getKey: (item: Item) => string) {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
