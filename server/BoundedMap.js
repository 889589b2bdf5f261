// A cache that drops its oldest entry when it is full.
class BoundedMap extends Map {
  constructor(capacity) {
    super();
    this.capacity = capacity;
  }

  set(key, value) {
    if (this.size >= this.capacity) this.delete(this.keys().next().value);

    return super.set(key, value);
  }
}

export { BoundedMap };
