const entryOf = (map, key) => map.get(key) ?? map.set(key, new Map()).get(key);

// The rows that a push can touch. A set made on top of another shows it as it would be after its own rows.
class RowSet {
  constructor(rows, under) {
    this.byId = new Map();
    this.byParent = new Map();
    this.under = under;
    rows.forEach((row) => this.put(row));
  }

  put(row) {
    entryOf(this.byId, row.id).set(row.category, row);
    if (row.parent) entryOf(this.byParent, row.parent + row.category).set(row.id, row);
  }

  get(id, category) {
    return this.byId.get(id)?.get(category) ?? this.under?.get(id, category);
  }

  merged(index, key) {
    return [...new Map([...(this.under?.[index].get(key) ?? []), ...(this[index].get(key) ?? [])]).values()];
  }

  // The rows of an id, one per category.
  copiesOf(id) {
    return this.merged('byId', id);
  }

  childrenOf({ category, id }) {
    return this.merged('byParent', id + category);
  }
}

export { RowSet };
